import type {CallFunction} from '../Apis/callableApi';
import type {FirebaseClients} from '../Apis/firebaseClients';
import type {PlatformServices} from '../Platform/platformServices';

/** What an entry point hands to `App`. */
export interface Services extends PlatformServices {
  firebase: FirebaseClients;
  callFunction: CallFunction;
}
