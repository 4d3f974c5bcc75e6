import {chromium, type Browser} from 'playwright-core';
import {getChromiumPath} from '../../../dev/processes/prerequisites';
import {addFileCleanup} from '../cleanup';

let browserPromise: Promise<Browser> | undefined;

/** Returns the test file's headless Chromium, which closes after the file's last test. */
export function getBrowser(): Promise<Browser> {
  browserPromise ??= chromium
    .launch({
      executablePath: getChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
      handleSIGINT: false,
    })
    .then(browser => {
      addFileCleanup(() => browser.close());
      return browser;
    });
  return browserPromise;
}
