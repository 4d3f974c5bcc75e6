/** Runs everything that stores data, with one device as both an owner and a member. */
import type {CallFunction} from '../../lib/Apis/callableApi';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import {getLocalDate, getLocalDateTime} from '../../lib/Domain/calendarDate';
import type {CallableName} from '../../lib/Domain/callables';
import type {Group, Reminder} from '../../lib/Domain/documents';
import {DAY_MS} from '../../lib/Domain/durations';
import {createUuid} from '../../lib/Domain/random';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  TEST_TIME_ZONE,
} from './counterBuilders';
import {hostHttpFunction} from './hostedFunctions';
import type {HostedDevice, HostedServer} from './hostedServer';

export const FORMER_NAME = 'Wilhelmina';
export const CURRENT_NAME = 'Philomena';

interface Participants {
  server: HostedServer;
  owner: HostedDevice;
  member: HostedDevice;
  /** Moves the clock on by a day and runs the notification job. */
  sendNotices(): Promise<void>;
}

async function runUpDownFlows({owner, member, sendNotices}: Participants) {
  const counterId = await createUpDownCounter(owner, {max: 10, target: 5});
  await addMember(owner, counterId, member);
  await sendNotices();
  await applyDeltas(member, counterId, [20, 1, -1]);
  await sendNotices();
  await member.callFunction('setCounter', {
    counterId,
    opId: 'set',
    value: 3,
    expectedVersion: 2,
  });
  await member.callFunction('resetCounter', {
    counterId,
    opId: 'reset',
    expectedVersion: 3,
  });
  await member.callFunction('undoOperation', {
    counterId,
    opId: 'undo',
    targetOpId: 'reset',
  });
  await owner.callFunction('updateCounter', {counterId, name: 'Laps', step: 2});
}

async function runCountdownFlows({
  server,
  owner,
  member,
  sendNotices,
}: Participants) {
  const getTime = (dayCount: number) =>
    getLocalDateTime(server.nowMs + dayCount * DAY_MS, TEST_TIME_ZONE);
  await createCountdown(owner, {targetLocalDateTime: getTime(400)});
  const counterId = await createCountdown(owner, {
    targetLocalDateTime: getTime(5),
  });
  await addMember(owner, counterId, member, 'viewer');
  await owner.callFunction('updateCounter', {
    counterId,
    targetLocalDateTime: getTime(0.5),
  });
  await sendNotices();
  await owner.callFunction('convertCountdown', {
    counterId,
    timeZone: TEST_TIME_ZONE,
  });
}

async function runStreakFlows({server, owner, member}: Participants) {
  const counterId = await createDaysSinceCounter(owner, {
    startAt: '2020-01-01',
  });
  await addMember(owner, counterId, member);
  await member.callFunction('resetCounter', {
    counterId,
    opId: 'reset',
    localDate: getLocalDate(server.nowMs, TEST_TIME_ZONE),
  });
}

async function runMembershipFlows({owner, member}: Participants) {
  const counterId = await createUpDownCounter(owner);
  const request = {counterId, deviceId: member.deviceId};
  const token = await addMember(owner, counterId, member);
  await member.callFunction('getInvitePreview', {token});
  await member.callFunction('leaveCounter', {counterId});
  await owner.callFunction('revokeInvite', {token});
  await addMember(owner, counterId, member);
  await owner.callFunction('removeMember', request);
  await addMember(owner, counterId, member);
  await owner.callFunction('changeMemberRole', {...request, role: 'viewer'});
  await owner.callFunction('transferOwnership', request);
}

async function runDeletionFlow({owner, member}: Participants) {
  const counterId = await createUpDownCounter(owner);
  await addMember(owner, counterId, member);
  await applyDeltas(member, counterId, [1]);
  await owner.callFunction('deleteCounter', {counterId});
}

/** The app writes groups and reminders directly; the rules admit exactly these fields. */
async function runDirectWriteFlows({server, owner, member}: Participants) {
  const counterId = await createUpDownCounter(owner);
  await addMember(owner, counterId, member);
  const {deviceId} = member;
  const group: Group = {
    id: createUuid(),
    ownerDeviceId: deviceId,
    name: 'Family',
    sort: 0,
  };
  const reminder: Reminder = {
    id: `${counterId}_${deviceId}_daily-2230`,
    counterId,
    deviceId,
    kind: 'daily',
    time: '22:30',
    offsetMinutes: null,
    enabled: true,
  };
  await server.firestore.doc(`groups/${group.id}`).set(group);
  await server.firestore.doc(`reminders/${reminder.id}`).set(reminder);
  await member.callFunction('updateMembership', {
    counterId,
    groupId: group.id,
    isMuted: true,
  });
}

async function runApiFlows({server, owner}: Participants) {
  const counterId = await createUpDownCounter(owner);
  const {apiKey, keyId} = await owner.callFunction('createApiKey', {
    label: 'Script',
  });
  const origin = await hostHttpFunction('serveApi', server.dependencies);
  const response = await fetch(`${origin}/v1/counters/${counterId}/changes`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${apiKey}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': 'first',
    },
    body: JSON.stringify({delta: 1}),
  });
  expect(response.status).toBe(200);
  await owner.callFunction('revokeApiKey', {keyId});
}

const COUNTER_FLOWS = [
  runUpDownFlows,
  runCountdownFlows,
  runStreakFlows,
  runMembershipFlows,
  runDeletionFlow,
  runDirectWriteFlows,
  runApiFlows,
];

/** Returns the device in its next session. */
async function runAccountFlows(
  server: HostedServer,
  device: HostedDevice,
): Promise<HostedDevice> {
  const recoveryCode = createRecoveryCode();
  await device.callFunction('updateDisplayName', {displayName: CURRENT_NAME});
  await device.callFunction('getServerTime', {});
  await device.callFunction('reportCrash', {errorClass: 'Error', frames: []});
  await device.callFunction('getDataSummary', {});
  await device.callFunction('exportDeviceData', {});
  await device.callFunction('replaceRecoveryCode', {
    secretHash: hashSecret(recoveryCode),
  });
  await device.callFunction('restoreDevice', {recoveryCode});
  const client = server.createClient(device.deviceId, 1);
  return {...device, ...client, displayName: CURRENT_NAME, recoveryCode};
}

/** `onStep` runs after each callable, with its name, and after each notification run. */
export async function runEveryFlow(
  server: HostedServer,
  onStep: (name?: CallableName) => Promise<void> = async () => {},
): Promise<{device: HostedDevice; friend: HostedDevice}> {
  async function createProDevice(displayName: string): Promise<HostedDevice> {
    const device = await server.createDevice({displayName});
    await onStep('registerDevice');
    const callFunction: CallFunction = async (name, request) => {
      const response = await device.callFunction(name, request);
      await onStep(name);
      return response;
    };
    await callFunction('verifyPurchase', {
      store: 'apple',
      token: `test-receipt-${createUuid()}`,
    });
    return {...device, callFunction};
  }

  async function sendNotices(): Promise<void> {
    server.nowMs += DAY_MS;
    await processDueEvents(server.dependencies);
    await onStep();
  }

  const device = await createProDevice(FORMER_NAME);
  const friend = await createProDevice('Friend');
  for (const runFlows of COUNTER_FLOWS) {
    await runFlows({server, owner: device, member: friend, sendNotices});
    await runFlows({server, owner: friend, member: device, sendNotices});
  }
  return {device: await runAccountFlows(server, device), friend};
}
