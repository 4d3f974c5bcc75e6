/** Serves the callables from one process, which handles requests concurrently as a production instance does. */
import express, {type RequestHandler} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {LOOPBACK_HOST, PROJECT_ID} from '../../dev/addresses';
import '../../dev/emulatorAdmin';
import {createCallable} from '../../functions/src/core/callable';
import {createDependencies} from '../../functions/src/core/dependencies';
import {
  GroupCommitter,
  type GroupRequest,
} from '../../functions/src/core/groupCommitter';
import {endpoints} from '../../functions/src/endpoints';
import {createUuid} from '../../lib/Domain/random';
import type {FunctionsProcessOptions} from './functionsProcess';
import {createPerTapCallable, PER_TAP_CALLABLE_NAME} from './perTapCallable';

process.env.GCLOUD_PROJECT = PROJECT_ID;

const {commitDelayMs = 0, hasGroupCommit = true}: FunctionsProcessOptions =
  JSON.parse(process.argv[2]!);

/** Gives each request a key of its own, so that none share a commit. */
class SingleCommitter extends GroupCommitter {
  override submitRequest<Item, Result>(
    _key: string,
    request: GroupRequest<Item, Result>,
  ) {
    return super.submitRequest(createUuid(), request);
  }
}

function delayCommits(firestore: Firestore): void {
  const createBatch = firestore.batch.bind(firestore);
  firestore.batch = () => {
    const batch = createBatch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () => sleep(commitDelayMs).then(commitBatch);
    return batch;
  };
}

const dependencies = createDependencies();
if (!hasGroupCommit) {
  dependencies.groupCommitter = new SingleCommitter();
}
if (commitDelayMs > 0) {
  delayCommits(dependencies.firestore);
}

const app = express().use(express.json());
function serveCallable(name: string, callable: unknown): void {
  app.post(`/${name}`, callable as RequestHandler);
}
for (const [name, endpoint] of Object.entries(endpoints)) {
  serveCallable(name, createCallable(dependencies, endpoint));
}
serveCallable(
  PER_TAP_CALLABLE_NAME,
  createPerTapCallable(dependencies.firestore, commitDelayMs),
);
const server = app.listen(0, LOOPBACK_HOST, () =>
  process.send?.((server.address() as AddressInfo).port),
);
process.on('disconnect', () => process.exit());
