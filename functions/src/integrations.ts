/** The functions that face scripts, app stores and browsers. */
import type {Dependencies} from './core/dependencies';

export type IntegrationDependencies = object;

export function createIntegrationDependencies(): IntegrationDependencies {
  return {};
}

export function createIntegrationFunctions(
  _dependencies: Dependencies & IntegrationDependencies,
) {
  return {};
}
