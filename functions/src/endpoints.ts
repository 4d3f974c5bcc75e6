import {
  defineCallerEndpoint,
  defineDeviceEndpoint,
  definePublicEndpoint,
} from './core/callable';
import {changeCounter} from './counters/changeCounter';
import {convertCountdown} from './counters/convertCountdown';
import {createCounter} from './counters/createCounter';
import {deleteCounter} from './counters/deleteCounter';
import {resetCounter} from './counters/resetCounter';
import {setCounter} from './counters/setCounter';
import {undoOperation} from './counters/undoOperation';
import {updateCounter} from './counters/updateCounter';
import {exportDeviceData} from './devices/exportDeviceData';
import {getDataSummary} from './devices/getDataSummary';
import {getServerTime} from './devices/getServerTime';
import {registerDevice} from './devices/registerDevice';
import {replaceRecoveryCode} from './devices/replaceRecoveryCode';
import {reportCrash} from './devices/reportCrash';
import {restoreDevice} from './devices/restoreDevice';
import {updateDisplayName} from './devices/updateDisplayName';
import {deleteDeviceData} from './erasure/deleteDeviceData';
import {changeMemberRole} from './sharing/changeMemberRole';
import {createInvite} from './sharing/createInvite';
import {getInvitePreview} from './sharing/getInvitePreview';
import {joinCounter} from './sharing/joinCounter';
import {leaveCounter} from './sharing/leaveCounter';
import {removeMember} from './sharing/removeMember';
import {revokeInvite} from './sharing/revokeInvite';
import {transferOwnership} from './sharing/transferOwnership';
import {updateMembership} from './sharing/updateMembership';

/** Every callable that needs no app store or API key. */
export const endpoints = {
  getServerTime: definePublicEndpoint('getServerTime', getServerTime),
  reportCrash: definePublicEndpoint('reportCrash', reportCrash),
  restoreDevice: definePublicEndpoint('restoreDevice', restoreDevice),
  registerDevice: defineCallerEndpoint('registerDevice', registerDevice),
  replaceRecoveryCode: defineCallerEndpoint(
    'replaceRecoveryCode',
    replaceRecoveryCode,
  ),
  updateDisplayName: defineCallerEndpoint(
    'updateDisplayName',
    updateDisplayName,
  ),
  getDataSummary: defineDeviceEndpoint('getDataSummary', getDataSummary),
  exportDeviceData: defineDeviceEndpoint('exportDeviceData', exportDeviceData),
  deleteDeviceData: defineCallerEndpoint('deleteDeviceData', deleteDeviceData),

  createCounter: defineCallerEndpoint('createCounter', createCounter),
  updateCounter: defineCallerEndpoint('updateCounter', updateCounter),
  convertCountdown: defineCallerEndpoint('convertCountdown', convertCountdown),
  deleteCounter: defineCallerEndpoint('deleteCounter', deleteCounter),
  changeCounter: defineCallerEndpoint('changeCounter', changeCounter),
  setCounter: defineCallerEndpoint('setCounter', setCounter),
  resetCounter: defineCallerEndpoint('resetCounter', resetCounter),
  undoOperation: defineCallerEndpoint('undoOperation', undoOperation),

  createInvite: defineCallerEndpoint('createInvite', createInvite),
  getInvitePreview: defineDeviceEndpoint('getInvitePreview', getInvitePreview),
  joinCounter: defineDeviceEndpoint('joinCounter', joinCounter),
  revokeInvite: defineDeviceEndpoint('revokeInvite', revokeInvite),
  removeMember: defineCallerEndpoint('removeMember', removeMember),
  changeMemberRole: defineCallerEndpoint('changeMemberRole', changeMemberRole),
  transferOwnership: defineCallerEndpoint(
    'transferOwnership',
    transferOwnership,
  ),
  leaveCounter: defineCallerEndpoint('leaveCounter', leaveCounter),
  updateMembership: defineCallerEndpoint('updateMembership', updateMembership),
};
