/** Entry point of the functions under the emulator. */
import {createDependencies} from '../../functions/src/core/dependencies';
import {createFunctions} from '../../functions/src/createFunctions';
import {createIntegrationStandIns} from './integrationStandIns';

module.exports = createFunctions({
  ...createDependencies(),
  ...createIntegrationStandIns(),
});
