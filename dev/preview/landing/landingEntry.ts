/** Entry point of the preview's landing page. */
import type {LocaleSettings} from '../../../lib/Platform/system';
import {LARGE_FONT_SCALE} from '../phoneOptions';
import type {LandingSettings} from '../previewServer';
import {createPhoneFrame, type PhoneFrame} from './phoneFrame';

const TOOLBAR_REFRESH_INTERVAL_MS = 250;
const FRESH_PHONE_KEY = 'fresh-phone-id';

const largeTextInput = document.getElementById(
  'large-text',
) as HTMLInputElement;
let frames: PhoneFrame[] = [];

function getBrowserLocale(): Partial<LocaleSettings> {
  const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {languageTag: locale, timeZone, uses24HourClock: !hour12};
}

function getFreshPhoneId(): string {
  const phoneId =
    sessionStorage.getItem(FRESH_PHONE_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(FRESH_PHONE_KEY, phoneId);
  return phoneId;
}

function showPhones(settings: LandingSettings): void {
  const mode = location.hash || '#shared';
  const sharedOptions = {
    portOffset: settings.portOffset,
    locale: getBrowserLocale(),
    fontScale: largeTextInput.checked ? LARGE_FONT_SCALE : 1,
    isInteractive: true,
  };
  frames = settings.testLogins.map(device =>
    createPhoneFrame(`${device.displayName}'s phone`, {
      ...sharedOptions,
      phoneId: device.deviceId,
      device,
    }),
  );
  if (mode === '#fresh') {
    const erasePhone = () => {
      sessionStorage.removeItem(FRESH_PHONE_KEY);
      showPhones(settings);
    };
    frames = [
      createPhoneFrame(
        'Fresh install',
        {...sharedOptions, phoneId: getFreshPhoneId()},
        erasePhone,
      ),
      ...frames.slice(0, 1),
    ];
  }
  document
    .getElementById('phones')
    ?.replaceChildren(...frames.map(frame => frame.element));
  document.querySelectorAll<HTMLAnchorElement>('nav a').forEach(link => {
    link.ariaCurrent = String(link.hash === mode);
  });
}

async function startLandingPage(): Promise<void> {
  const settings: LandingSettings = await (
    await fetch('/settings.json')
  ).json();
  showPhones(settings);
  addEventListener('hashchange', () => showPhones(settings));
  largeTextInput.addEventListener('change', () => showPhones(settings));
  setInterval(
    () => frames.forEach(frame => frame.refreshToolbar()),
    TOOLBAR_REFRESH_INTERVAL_MS,
  );
}

startLandingPage();
