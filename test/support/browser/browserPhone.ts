import {createReadStream} from 'node:fs';
import type {AddressInfo} from 'node:net';
import type {Page} from 'playwright-core';
import {LOOPBACK_HOST} from '../../../dev/addresses';
import {portOffset} from '../../../dev/environment';
import {PHONE_BUNDLE_PATH} from '../../../dev/paths';
import {
  buildPhonePath,
  type PreviewPhoneOptions,
} from '../../../dev/preview/phoneOptions';
import {startPreviewServer} from '../../../dev/preview/previewServer';
import {createUuid} from '../../../lib/Domain/random';
import type {FakePlatform, PlatformOptions} from '../../fakes/fakePlatform';
import {getTestLogin} from '../../fakes/onboarding';
import {addFileCleanup, addTestCleanup} from '../cleanup';
import {recordConsoleMessage} from '../consoleGuard';
import {WAIT_TIMEOUT_MS} from '../waitUntil';
import {getBrowser} from './chromium';

export interface BrowserPhoneOptions extends PlatformOptions {
  fontScale?: number;
  /** Adjusts the fakes before each launch. Runs in the page, so it cannot use outer variables. */
  setUp?: (platform: FakePlatform) => void;
  /** Runs before the first launch, for example to add routes that block Auth requests. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Receives the page's errors and warnings. By default they fail the test. */
  onConsoleMessage?: (message: string) => void;
  deviceScaleFactor?: number;
}

export interface BrowserPhone {
  page: Page;
  /** Runs `action` in the page with the phone's fakes. Outer values must travel in `argument`. */
  control<Result, Argument = undefined>(
    action: (platform: FakePlatform, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  /** Launches the app again with the same storage. `changes` replace the original options. */
  restart(changes?: PlatformOptions): Promise<void>;
}

/** Messages about the browser or react-native-web that a phone would not produce. */
const BROWSER_ONLY_MESSAGES = [
  /^Failed to load resource/,
  /style props are deprecated|props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
  /Blocked aria-hidden on an element/,
];

let originPromise: Promise<string> | undefined;

function getPreviewOrigin(): Promise<string> {
  originPromise ??= startPreviewServer(0, (_request, response) =>
    createReadStream(PHONE_BUNDLE_PATH).pipe(
      response.writeHead(200, {
        'Content-Type': 'text/javascript; charset=utf-8',
      }),
    ),
  ).then(server => {
    addFileCleanup(() => server.close().closeAllConnections());
    return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  });
  return originPromise;
}

function watchConsole(page: Page, onMessage: (message: string) => void): void {
  page.on('pageerror', error => onMessage(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (
      isProblem &&
      !BROWSER_ONLY_MESSAGES.some(pattern => pattern.test(text))
    ) {
      onMessage(text);
    }
  });
}

/** Opens the app in Chromium against the emulators. The phone closes after the test. */
export async function openBrowserPhone({
  device,
  setUp,
  preparePage,
  onConsoleMessage = recordConsoleMessage,
  deviceScaleFactor,
  ...platformOptions
}: BrowserPhoneOptions = {}): Promise<BrowserPhone> {
  const [browser, origin] = await Promise.all([
    getBrowser(),
    getPreviewOrigin(),
  ]);
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    deviceScaleFactor,
    reducedMotion: 'reduce',
    timezoneId: platformOptions.locale?.timeZone ?? 'UTC',
  });
  addTestCleanup(() => page.close());
  page.setDefaultTimeout(WAIT_TIMEOUT_MS);
  watchConsole(page, onConsoleMessage);
  // tsx wraps named functions in `__name`, which travels with them into the page.
  await page.addInitScript(
    `window.__name = value => value; window.setUpPlatform = ${setUp};`,
  );
  await preparePage?.(page);

  const options: PreviewPhoneOptions = {
    phoneId: createUuid(),
    portOffset,
    device: device && getTestLogin(device),
    ...platformOptions,
  };
  async function launchApp(launchOptions: PreviewPhoneOptions) {
    await page.goto(origin + buildPhonePath(launchOptions));
    await page.waitForFunction(() => window.fakePlatform !== undefined);
  }
  await launchApp(options);

  return {
    page,
    control: (action, argument) =>
      page.evaluate(
        `(${action})(window.fakePlatform, ${JSON.stringify(argument)})`,
      ),
    restart: changes =>
      launchApp({...options, initialUrl: undefined, ...changes}),
  };
}
