import type {FakePlatform} from '../../test/fakes/fakePlatform';

declare global {
  interface Window {
    /** The phone's fakes, for the landing page and for Playwright. */
    fakePlatform: FakePlatform;
    /** Set by Playwright to adjust the fakes before the app launches. */
    setUpPlatform?(platform: FakePlatform): void;
  }
}
