/** Release entry point. */
import {createDependencies} from './core/dependencies';
import {createFunctions} from './createFunctions';
import {createIntegrationDependencies} from './integrations';

module.exports = createFunctions({
  ...createDependencies(),
  ...createIntegrationDependencies(),
});
