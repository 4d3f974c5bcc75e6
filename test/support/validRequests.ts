import {
  requestSchemas,
  type CallableName,
  type CallableRequest,
} from '../../lib/Domain/callables';
import {createUuid} from '../../lib/Domain/random';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import type {SharedCounter} from './sharedCounter';

export const CALLABLE_NAMES = Object.keys(requestSchemas) as CallableName[];

/** Returns a request per callable that passes its schema and refers to `shared`. */
export function createValidRequests(shared: SharedCounter): {
  [Name in CallableName]: CallableRequest<Name> & object;
} {
  const {counterId, editorToken: token} = shared;
  const {deviceId} = shared.viewer;
  const opId = createUuid();
  const secretHash = hashSecret(createRecoveryCode());
  return {
    getServerTime: {},
    reportCrash: {errorClass: 'TypeError', frames: ['render@1:2']},
    restoreDevice: {recoveryCode: shared.owner.recoveryCode},
    registerDevice: {displayName: 'Kim', secretHash},
    replaceRecoveryCode: {secretHash},
    updateDisplayName: {displayName: 'Kim'},
    getDataSummary: {},
    exportDeviceData: {cursor: null},
    deleteDeviceData: {},
    createCounter: {
      counterId: createUuid(),
      type: 'up_down',
      name: 'Laps',
      colour: 'teal',
      step: 2,
      max: 50,
    },
    updateCounter: {counterId, name: 'Laps', step: 2, max: 50},
    convertCountdown: {counterId, timeZone: 'UTC'},
    deleteCounter: {counterId},
    changeCounter: {counterId, operations: [{opId, delta: 1}]},
    setCounter: {counterId, opId, value: 5, expectedVersion: 0},
    resetCounter: {counterId, opId, expectedVersion: 0},
    undoOperation: {counterId, opId, targetOpId: 'set'},
    createInvite: {counterId, role: 'editor'},
    getInvitePreview: {token},
    joinCounter: {token},
    revokeInvite: {token},
    removeMember: {counterId, deviceId},
    changeMemberRole: {counterId, deviceId, role: 'editor'},
    transferOwnership: {counterId, deviceId},
    leaveCounter: {counterId},
    updateMembership: {counterId, groupId: 'family', isMuted: true},
    createApiKey: {label: 'Script', kind: 'personal'},
    revokeApiKey: {keyId: 'key'},
    verifyPurchase: {store: 'apple', token: 'test-receipt-1', isRestore: false},
  };
}
