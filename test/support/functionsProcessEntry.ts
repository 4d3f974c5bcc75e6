/** Serves the callables from one process, which handles requests concurrently as a production instance does. */
import express, {type RequestHandler} from 'express';
import type {AddressInfo} from 'node:net';
import {LOOPBACK_HOST, PROJECT_ID} from '../../dev/addresses';
import '../../dev/emulatorAdmin';
import {createCallable} from '../../functions/src/core/callable';
import {createDependencies} from '../../functions/src/core/dependencies';
import {endpoints} from '../../functions/src/endpoints';

process.env.GCLOUD_PROJECT = PROJECT_ID;

const dependencies = createDependencies();
const app = express().use(express.json());
for (const [name, endpoint] of Object.entries(endpoints)) {
  app.post(
    `/${name}`,
    createCallable(dependencies, endpoint) as unknown as RequestHandler,
  );
}
const server = app.listen(0, LOOPBACK_HOST, () =>
  process.send?.((server.address() as AddressInfo).port),
);
process.on('disconnect', () => process.exit());
