/** The public API; docs/openapi.yaml is its contract. */
import {Router, type Request} from 'express';
import type {Dependencies} from '../core/dependencies';
import {HttpError} from '../http/httpError';
import {authenticateRequest, type ApiContext} from './authenticateRequest';
import {getCounter, listActivity, listCounters} from './readRoutes';
import {postChange, postReset, putValue} from './writeRoutes';

type Route = [
  method: 'GET' | 'POST' | 'PUT',
  path: string,
  handler: (context: ApiContext, request: Request) => Promise<object>,
];

export const API_ROUTES: Route[] = [
  ['GET', '/v1/counters', listCounters],
  ['GET', '/v1/counters/:counterId', getCounter],
  ['GET', '/v1/counters/:counterId/activity', listActivity],
  ['POST', '/v1/counters/:counterId/changes', postChange],
  ['PUT', '/v1/counters/:counterId/value', putValue],
  ['POST', '/v1/counters/:counterId/reset', postReset],
];

export function createApiRouter(dependencies: Dependencies): Router {
  const router = Router();
  for (const [method, path, handler] of API_ROUTES) {
    router.all(path, async (request, response) => {
      if (request.method !== method) {
        throw new HttpError(
          'method_not_allowed',
          `method must be ${method}, received ${request.method}`,
          {Allow: method},
        );
      }
      const context = await authenticateRequest(dependencies, request);
      response.json(await handler(context, request));
    });
  }
  router.use(() => {
    const routes = API_ROUTES.map(([method, path]) => `${method} ${path}`);
    throw new HttpError(
      'route_not_found',
      `route must be one of ${routes.join(', ')}`,
    );
  });
  return router;
}
