/** Runs the integration functions in the test's process, with chosen dependencies. */
import express, {type Request} from 'express';
import {createIntegrationStandIns} from '../../dev/functions/integrationStandIns';
import {
  createDependencies,
  type Dependencies,
} from '../../functions/src/core/dependencies';
import {
  createIntegrationFunctions,
  type IntegrationDependencies,
} from '../../functions/src/integrations';
import {adminApp} from './admin';
import {startLoopbackServer} from './loopbackServer';

type AllDependencies = Dependencies & IntegrationDependencies;

export function createTestDependencies(
  overrides: Partial<AllDependencies> = {},
): AllDependencies {
  return {
    ...createDependencies(adminApp),
    ...createIntegrationStandIns(),
    ...overrides,
  };
}

/** Each call acts as another instance of the function. Returns its origin. */
export function hostHttpFunction(
  name: 'serveApi' | 'servePages' | 'receiveAppleNotification',
  overrides?: Partial<AllDependencies>,
): Promise<string> {
  const handleRequest = createIntegrationFunctions(
    createTestDependencies(overrides),
  )[name];
  const app = express().use(
    express.raw({type: '*/*'}),
    (request: Request, response) =>
      handleRequest(Object.assign(request, {rawBody: request.body}), response),
  );
  return startLoopbackServer(app);
}
