import {buildReleaseFunctions} from '../functionsBuild';
import {runScript} from '../processes/runScript';

runScript(async () => {
  console.log(`Built ${await buildReleaseFunctions()}`);
});
