import type {IntegrationDependencies} from '../../functions/src/integrations';

export function createIntegrationStandIns(): IntegrationDependencies {
  return {};
}
