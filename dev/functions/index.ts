/** Entry point of the functions under the emulator. */
import {createDependencies} from '../../functions/src/core/dependencies';
import {createFunctions} from '../../functions/src/createFunctions';
import {LOOPBACK_HOST} from '../addresses';
import {ports} from '../environment';
import {createIntegrationStandIns} from './integrationStandIns';

// The Firebase CLI sets the emulator's own port, which would bypass its proxy.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;

module.exports = createFunctions({
  ...createDependencies(),
  ...createIntegrationStandIns(),
});
