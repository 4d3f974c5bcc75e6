/** What the Functions emulator loads: every function, and a router in front of them. */
import {onRequest, type HttpsFunction} from 'firebase-functions/https';
import * as exportedFunctions from './index';

export * from './index';

const functionsByName = new Map(
  Object.entries(exportedFunctions) as [string, HttpsFunction][],
);

/**
 * Serves `/<name>/<path>` with the function `name`. The emulator starts a pool
 * of processes per function, each with a cold start of seconds; requests
 * through this router share one pool.
 */
export const routeRequest = onRequest(async (request, response) => {
  const [, name = '', path = ''] = /^\/(\w+)\/?(.*)$/.exec(request.url) ?? [];
  const handleRequest = functionsByName.get(name);
  if (!handleRequest) {
    response.status(404).send(`No function is named "${name}".`);
    return;
  }
  request.url = request.originalUrl = `/${path}`;
  await handleRequest(request, response);
});
