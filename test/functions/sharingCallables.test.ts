import {type Invite, type Membership} from '../../lib/Domain/documents';
import {DAY_MS} from '../../lib/Domain/durations';
import {createInviteToken} from '../../lib/Domain/inviteLink';
import {INVITE_LIFETIME_DAYS} from '../../lib/Domain/limits';
import {HostedServer, type HostedDevice} from '../support/hostedServer';
import {countOutcomes, expectFieldError, getOutcome} from '../support/outcomes';
import {
  createSharedCounter,
  type SharedCounter,
} from '../support/sharedCounter';

let server: HostedServer;
let shared: SharedCounter;
let counterId: string;

beforeEach(async () => {
  server = new HostedServer();
  shared = await createSharedCounter(server);
  counterId = shared.counterId;
});

function readMembership({deviceId}: HostedDevice) {
  return server.readDocument<Membership>(
    `memberships/${counterId}_${deviceId}`,
  );
}

async function listLiveInviteRoles(): Promise<string[]> {
  const invites = await server.readCollection<Invite>('invites');
  return invites.filter(invite => !invite.revoked).map(invite => invite.role);
}

function createEditorInvite() {
  return shared.owner.callFunction('createInvite', {counterId, role: 'editor'});
}

describe('invites', () => {
  test('createInvite reuses the live link of the role', async () => {
    expect(await createEditorInvite()).toEqual({
      token: shared.editorToken,
      expiresAt: server.nowMs + INVITE_LIFETIME_DAYS * DAY_MS,
    });
  });

  test('createInvite issues a new link when the live one is about to expire', async () => {
    server.nowMs += (INVITE_LIFETIME_DAYS - 1) * DAY_MS;

    expect((await createEditorInvite()).token).not.toBe(shared.editorToken);
  });

  test('daily createInvite requests leave at most two live links for a role', async () => {
    const liveCounts = new Set<number>();

    for (let day = 0; day < 2 * INVITE_LIFETIME_DAYS; day++) {
      server.nowMs += DAY_MS;
      await createEditorInvite();
      const invites = await server.readCollection<Invite>('invites');
      liveCounts.add(
        invites.filter(
          ({role, expiresAt}) => role === 'editor' && expiresAt > server.nowMs,
        ).length,
      );
    }

    expect(liveCounts).toEqual(new Set([1, 2]));
  });

  test('simultaneous createInvite requests agree on one link', async () => {
    await shared.owner.callFunction('revokeInvite', {
      token: shared.editorToken,
    });

    const invites = await Promise.all([1, 2, 3].map(createEditorInvite));

    expect(new Set(invites.map(invite => invite.token)).size).toBe(1);
  });

  test('revokeInvite revokes every live link of that role and no other', async () => {
    server.nowMs += (INVITE_LIFETIME_DAYS - 1) * DAY_MS;
    const {token} = await createEditorInvite();

    await shared.owner.callFunction('revokeInvite', {token});

    expect(await listLiveInviteRoles()).toEqual(['viewer']);
  });

  test('a repeated revokeInvite keeps the link that replaced it', async () => {
    const request = {token: shared.editorToken};
    await shared.owner.callFunction('revokeInvite', request);
    await createEditorInvite();

    await shared.owner.callFunction('revokeInvite', request);

    expect(await listLiveInviteRoles()).toContain('editor');
  });

  test('the preview describes the counter without any device ID', async () => {
    const stranger = await server.createDevice();

    const preview = await stranger.callFunction('getInvitePreview', {
      token: shared.viewerToken,
    });

    expect(preview).toMatchObject({
      counterId,
      settings: {name: 'Push-ups', type: 'up_down'},
      role: 'viewer',
      ownerName: 'Olga',
      memberCount: 3,
      isFull: false,
      isMember: false,
    });
    expect(JSON.stringify(preview)).not.toContain(shared.owner.deviceId);
  });

  test('the preview recognizes a member', async () => {
    expect(
      await shared.editor.callFunction('getInvitePreview', {
        token: shared.viewerToken,
      }),
    ).toMatchObject({isMember: true});
  });

  const DEAD_TOKENS: Record<string, (token: string) => Promise<string>> = {
    'an unknown token': async () => createInviteToken(),
    "a token in Firestore's reserved form": async () => '_'.repeat(22),
    'an expired invite': async token => {
      server.nowMs += INVITE_LIFETIME_DAYS * DAY_MS;
      return token;
    },
    'a revoked invite': async token => {
      await shared.owner.callFunction('revokeInvite', {token});
      return token;
    },
    'an invite to a deleted counter': async token => {
      await shared.owner.callFunction('deleteCounter', {counterId});
      return token;
    },
  };

  test.each(Object.entries(DEAD_TOKENS))(
    'preview and join refuse %s',
    async (_, getToken) => {
      const stranger = await server.createDevice();
      const token = await getToken(shared.editorToken);

      expect(
        await countOutcomes([
          stranger.callFunction('getInvitePreview', {token}),
          stranger.callFunction('joinCounter', {token}),
        ]),
      ).toEqual({invalid_invite: 2});
    },
  );
});

describe('joinCounter', () => {
  test("grants the invite's role and logs the join", async () => {
    expect(await readMembership(shared.viewer)).toMatchObject({
      role: 'viewer',
      displayName: 'Vic',
    });
    expect(await server.readEntries('join')).toContainEqual(
      expect.objectContaining({deviceId: shared.viewer.deviceId}),
    );
  });

  test('never lowers a role', async () => {
    const database = await server.readDatabase();

    await shared.editor.callFunction('joinCounter', {
      token: shared.viewerToken,
    });
    await shared.owner.callFunction('joinCounter', {token: shared.editorToken});

    expect(await server.readDatabase()).toEqual(database);
  });

  test('raises a viewer who opens an editor link', async () => {
    await shared.viewer.callFunction('joinCounter', {
      token: shared.editorToken,
    });

    expect(await readMembership(shared.viewer)).toMatchObject({role: 'editor'});
    expect(await server.readCounter(counterId)).toMatchObject({memberCount: 3});
  });
});

describe('members', () => {
  test('removeMember ends the membership, logs it and revokes all links', async () => {
    const {deviceId} = shared.editor;

    await shared.owner.callFunction('removeMember', {counterId, deviceId});

    expect(await readMembership(shared.editor)).toBeUndefined();
    expect(await listLiveInviteRoles()).toEqual([]);
    expect(await server.readEntries('leave')).toMatchObject([
      {deviceId, detail: {kind: 'removed_by_owner'}},
    ]);
  });

  test("leaveCounter deletes that member's reminders and keeps the links", async () => {
    for (const {deviceId} of [shared.owner, shared.viewer]) {
      await server.firestore.collection('reminders').add({counterId, deviceId});
    }

    await shared.viewer.callFunction('leaveCounter', {counterId});

    expect(await server.readCollection('reminders')).toMatchObject([
      {deviceId: shared.owner.deviceId},
    ]);
    expect(await listLiveInviteRoles()).toHaveLength(2);
  });

  test('lowering a role revokes the editor links', async () => {
    await shared.owner.callFunction('changeMemberRole', {
      counterId,
      deviceId: shared.editor.deviceId,
      role: 'viewer',
    });

    expect(await readMembership(shared.editor)).toMatchObject({role: 'viewer'});
    expect(await listLiveInviteRoles()).toEqual(['viewer']);
  });

  test('raising a role keeps the links', async () => {
    await shared.owner.callFunction('changeMemberRole', {
      counterId,
      deviceId: shared.viewer.deviceId,
      role: 'editor',
    });

    expect(await readMembership(shared.viewer)).toMatchObject({role: 'editor'});
    expect(await listLiveInviteRoles()).toHaveLength(2);
  });

  test('transferOwnership makes the previous owner an editor and revokes all links', async () => {
    const {deviceId} = shared.viewer;

    await shared.owner.callFunction('transferOwnership', {counterId, deviceId});

    expect(await server.readCounter(counterId)).toMatchObject({
      ownerDeviceId: deviceId,
    });
    expect(await readMembership(shared.viewer)).toMatchObject({role: 'owner'});
    expect(await readMembership(shared.owner)).toMatchObject({role: 'editor'});
    expect(await listLiveInviteRoles()).toEqual([]);
  });

  describe.each([
    'removeMember',
    'changeMemberRole',
    'transferOwnership',
  ] as const)('%s', name => {
    const sendRequest = (deviceId: string) =>
      shared.owner.callFunction(name, {counterId, deviceId, role: 'viewer'});

    test('refuses the owner as its subject', async () => {
      await expectFieldError(sendRequest(shared.owner.deviceId), 'deviceId');
    });

    test('refuses a non-member as its subject', async () => {
      expect(await getOutcome(sendRequest('stranger'))).toBe(
        'member_not_found',
      );
    });
  });

  test('updateMembership changes only the given field', async () => {
    const {callFunction} = shared.viewer;
    await callFunction('updateMembership', {counterId, groupId: 'family'});

    await callFunction('updateMembership', {counterId, isMuted: true});

    expect(await readMembership(shared.viewer)).toMatchObject({
      groupId: 'family',
      isMuted: true,
    });
  });
});
