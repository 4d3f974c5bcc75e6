import {buildPhoneBundle} from '../preview/previewBundle';
import {getChromiumPath} from '../processes/prerequisites';
import {runScript} from '../processes/runScript';

runScript(async () => {
  getChromiumPath();
  await buildPhoneBundle();
});
