rules_version = '2';

// Clients write only their own groups, reminders and notification settings.
// Values, roles and isPro are written by the functions, which bypass these rules.
// The numbers repeat lib/Domain/limits.ts; test/rules checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(deviceId) {
      return request.auth != null && request.auth.uid == deviceId;
    }

    function getDevice() {
      return get(/databases/$(database)/documents/devices/$(request.auth.uid)).data;
    }

    // ID tokens outlive erasure and revocation by up to an hour.
    function isLiveCaller(deviceId) {
      return isCaller(deviceId)
        && getDevice().deletedAt == null
        && getDevice().sessionVersion == request.auth.token.get('sessionVersion', 0);
    }

    function getMembershipPath(counterId) {
      return /databases/$(database)/documents/memberships/$(counterId + '_' + request.auth.uid);
    }

    function isMember(counterId) {
      return request.auth != null && exists(getMembershipPath(counterId));
    }

    function isOwner(counterId) {
      return isMember(counterId) && get(getMembershipPath(counterId)).data.role == 'owner';
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,300}');
    }

    match /devices/{deviceId} {
      function isValidDeviceUpdate(device) {
        let settings = device.notificationSettings;
        return device.diff(resource.data).affectedKeys().hasOnly(['notificationSettings', 'pushToken'])
          && (device.pushToken == null || (device.pushToken is string && device.pushToken.size() <= 4096))
          && hasExactly(settings, ['updates', 'reminders', 'milestones', 'hidesNames'])
          && settings.updates is bool
          && settings.reminders is bool
          && settings.milestones is bool
          && settings.hidesNames is bool;
      }

      // Readable after sign-out and erasure, so that linked phones learn of both.
      allow get: if isCaller(deviceId);
      allow update: if isLiveCaller(deviceId) && isValidDeviceUpdate(request.resource.data);
    }

    match /groups/{groupId} {
      // The pattern counts code points, whereas size() counts UTF-16 units.
      function isValidGroup(group) {
        return hasExactly(group, ['id', 'ownerDeviceId', 'name', 'sort'])
          && isId(groupId)
          && group.id == groupId
          && group.name is string
          && group.name.matches('\\P{Cc}{1,40}')
          && group.name.trim() != ''
          && group.sort is int;
      }

      allow read: if isCaller(resource.data.ownerDeviceId);
      allow create, update: if isLiveCaller(request.resource.data.ownerDeviceId)
        && (resource == null || isCaller(resource.data.ownerDeviceId))
        && isValidGroup(request.resource.data);
      allow delete: if resource == null
        ? request.auth != null
        : isLiveCaller(resource.data.ownerDeviceId);
    }

    match /reminders/{reminderId} {
      function isDaily(reminder) {
        return reminder.kind == 'daily'
          && reminder.offsetMinutes == null
          && reminder.time is string
          && reminder.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      function isBeforeEvent(reminder) {
        return reminder.kind == 'before_event'
          && reminder.time == null
          && reminder.offsetMinutes is int
          && reminder.offsetMinutes >= 0
          && reminder.offsetMinutes <= 365 * 24 * 60;
      }

      function isValidReminder(reminder) {
        return hasExactly(reminder, ['id', 'counterId', 'deviceId', 'kind', 'time', 'offsetMinutes', 'enabled'])
          && isId(reminderId)
          && reminder.id == reminderId
          && isId(reminder.counterId)
          && reminder.enabled is bool
          && (isDaily(reminder) || isBeforeEvent(reminder));
      }

      allow read: if isCaller(resource.data.deviceId);
      allow create, update: if isLiveCaller(request.resource.data.deviceId)
        && (resource == null || isCaller(resource.data.deviceId))
        && isValidReminder(request.resource.data)
        && isMember(request.resource.data.counterId);
      allow delete: if resource == null
        ? request.auth != null
        : isLiveCaller(resource.data.deviceId);
    }

    match /counters/{counterId} {
      allow get: if isMember(counterId);
    }

    match /streaks/{counterId} {
      allow get: if isMember(counterId);
    }

    match /memberships/{membershipId} {
      allow read: if isCaller(resource.data.deviceId) || isMember(resource.data.counterId);
    }

    match /activity/{entryId} {
      function isInFreeHistory(entry) {
        return entry.at >= (request.time - duration.value(30, 'd')).toMillis();
      }

      allow read: if isMember(resource.data.counterId)
        && (getDevice().isPro || isInFreeHistory(resource.data));
    }

    // A token grants access, so a signed-out phone must not collect new ones.
    match /invites/{token} {
      allow read: if isOwner(resource.data.counterId) && isLiveCaller(request.auth.uid);
    }

    match /apiKeys/{keyId} {
      allow read: if isCaller(resource.data.deviceId);
    }

    match /pushMessages/{messageId} {
      allow read: if isCaller(resource.data.deviceId);
    }
  }
}
