import {createBackgroundLayers} from '../../../../components/Controls/Backgrounds/backgroundLayers';
import {COUNTER_ICONS} from '../../../../styles/counterIcons';
import type {BackgroundName} from '../../../../lib/Domain/appearance';
import type {InvitePreview} from '../../../../lib/Domain/callables';
import {
  getCountdownStatus,
  getEventZone,
} from '../../../../lib/Domain/countdown';
import type {
  CountdownSettings,
  CounterAppearance,
} from '../../../../lib/Domain/counter';
import {SECOND_MS} from '../../../../lib/Domain/durations';
import {
  COUNTER_TYPE_LABELS,
  summarizeCounter,
} from '../../../../lib/Helpers/counterSummaryHelper';
import {
  formatInstantTime,
  formatZoneCity,
} from '../../../../lib/Helpers/dateTimeHelper';
import {
  formatNumber,
  pluralizeNoun,
} from '../../../../lib/Helpers/numberHelper';
import type {LocaleSettings} from '../../../../lib/Platform/system';
import {PALETTES} from '../../../../styles/palettes';
import {getElement, setText, setVisible} from './elements';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const TIME_UNITS = {
  days: 'day',
  hours: 'hour',
  minutes: 'minute',
  seconds: 'second',
} as const;

function drawArtwork(background: BackgroundName, size: DOMRectReadOnly): void {
  const paths = createBackgroundLayers(background, size).map(layer => {
    const path = document.createElementNS(SVG_NAMESPACE, 'path');
    path.setAttribute('d', layer.path);
    path.setAttribute('fill', layer.fill);
    path.setAttribute('fill-opacity', String(layer.opacity));
    return path;
  });
  getElement('artwork').replaceChildren(...paths);
}

function applyAppearance({colour, icon, background}: CounterAppearance): void {
  const {style} = document.documentElement;
  style.setProperty('--palette-base', PALETTES[colour].base);
  style.setProperty('--palette-dark', PALETTES[colour].dark);

  const [width, height, , , path] = COUNTER_ICONS[icon].icon;
  getElement('counter-icon').setAttribute('viewBox', `0 0 ${width} ${height}`);
  getElement('counter-icon-path').setAttribute('d', String(path));

  const card = getElement('card');
  new ResizeObserver(() =>
    drawArtwork(background, card.getBoundingClientRect()),
  ).observe(card);
}

/** Returns whether the countdown is still running. */
function updateCountdown(
  settings: CountdownSettings,
  nowMs: number,
  locale: LocaleSettings,
): boolean {
  const status = getCountdownStatus(settings, nowMs);
  const {at} = status.occurrence;
  const eventTime = formatInstantTime(at, locale, getEventZone(settings));
  const hasOtherTime =
    !settings.isAllDay && eventTime !== formatInstantTime(at, locale);
  setText(
    'event-time',
    hasOtherTime ? `${eventTime} in ${formatZoneCity(settings.timeZone)}` : '',
  );
  setVisible(
    'add-to-calendar',
    status.phase !== 'passed' || settings.recurrence !== null,
  );
  if (status.phase !== 'upcoming') {
    return false;
  }
  for (const [unit, count] of Object.entries(status.remaining)) {
    setText(unit, formatNumber(count, locale));
    setText(
      `${unit}-unit`,
      pluralizeNoun(count, TIME_UNITS[unit as keyof typeof TIME_UNITS]),
    );
  }
  return true;
}

function updateFigures(
  {settings, scheduledAt, value}: InvitePreview,
  nowMs: number,
  locale: LocaleSettings,
): void {
  const {parts, caption, progress} = summarizeCounter(
    {...settings, scheduledAt},
    value,
    nowMs,
    locale,
  );
  const {text = '', unit = ''} = parts[0] ?? {};
  setText('figure-text', text);
  setText('figure-unit', unit);
  setText('caption', caption);
  const {style} = getElement('card');
  style.setProperty('--figure-length', String(text.length + unit.length / 2));
  style.setProperty('--progress', String(progress ?? 0));

  const isRunning =
    settings.type === 'countdown' && updateCountdown(settings, nowMs, locale);
  setVisible('time-tiles', isRunning);
  setVisible('figure', !isRunning);
}

/** Draws the card, and updates it just after every full second of `getNowMs`. */
export function startCounterCard(
  preview: InvitePreview,
  getNowMs: () => number,
  locale: LocaleSettings,
): void {
  const {settings} = preview;
  setText('counter-type', COUNTER_TYPE_LABELS[settings.type]);
  setText('counter-name', settings.name);
  applyAppearance(settings);

  function runTick() {
    const nowMs = getNowMs();
    updateFigures(preview, nowMs, locale);
    setTimeout(runTick, SECOND_MS - (nowMs % SECOND_MS) + 1);
  }
  runTick();
}
