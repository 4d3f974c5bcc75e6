import {initializeApp, type App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import * as functionsLogger from 'firebase-functions/logger';
import {createFirestorePushSender} from '../notifications/firestorePushSender';
import type {PushSender} from '../notifications/pushSender';
import {GroupCommitter} from './groupCommitter';
import type {Logger} from './logging';

export interface Clock {
  getNowMs(): number;
}

export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  logger: Logger;
  pushSender: PushSender;
  /** Holds the only state that the requests of one instance share. */
  groupCommitter: GroupCommitter;
}

export function createDependencies(app: App = initializeApp()): Dependencies {
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    clock: {getNowMs: () => Date.now()},
    logger: functionsLogger,
    pushSender: createFirestorePushSender(firestore),
    groupCommitter: new GroupCommitter(),
  };
}
