import {
  getWidgetDisplay,
  type WidgetDisplay,
} from '../../lib/Domain/widgetDisplay';
import {
  WIDGET_FORMAT_VERSION,
  type WidgetSnapshot,
} from '../../lib/Domain/widgetSnapshot';
import displayCases from './fixtures/widgetDisplayCases.json';
import snapshotFixture from './fixtures/widgetSnapshot.json';
import {buildFixtureCounters} from './support/fixtureCounters';
import {findMatches, KOTLIN_ROOT, readText} from './support/nativeFiles';

const snapshot = snapshotFixture as WidgetSnapshot;

function formatInstant(instantMs: number | null): string | null {
  return instantMs === null
    ? null
    : new Date(instantMs).toISOString().replace('.000Z', 'Z');
}

function describeDisplay({progress, ...display}: WidgetDisplay) {
  return {
    ...display,
    headline: display.headline.map(({text, unit}) => text + unit).join(' '),
    percent: progress === null ? null : Math.round(progress * 100),
    timerEndsAt: formatInstant(display.timerEndsAt),
    changesAt: formatInstant(display.changesAt),
  };
}

function findCounter(counterId: string) {
  return snapshot.counters.find(({id}) => id === counterId)!;
}

test('the app builds the counters of the committed fixture', () => {
  expect(snapshot.formatVersion).toBe(WIDGET_FORMAT_VERSION);
  expect(buildFixtureCounters()).toEqual(snapshot.counters);
});

test.each(displayCases)('the widget display $title', displayCase => {
  const display = getWidgetDisplay(findCounter(displayCase.counterId), {
    nowMs: Date.parse(displayCase.now),
    clockOffsetMs: displayCase.clockOffsetMs,
    timeZone: displayCase.timeZone,
    formatNumber: value => value.toLocaleString('en-US'),
  });

  expect(describeDisplay(display)).toEqual(displayCase.expected);
});

describe.each([
  {typeName: 'WidgetSnapshot', example: snapshot},
  {typeName: 'WidgetCounter', example: findCounter('tally')},
  {typeName: 'WidgetUpDown', example: findCounter('tally').upDown!},
  {typeName: 'WidgetStreak', example: findCounter('streak').streak!},
  {typeName: 'WidgetOccurrence', example: findCounter('timed').occurrences[0]!},
])('$typeName', ({typeName, example}) => {
  const expectedNames = Object.keys(example).sort();

  test("has the fixture's fields in Swift", () => {
    const [body] = findMatches(
      readText('ios/Shared/WidgetState.swift'),
      new RegExp(`struct ${typeName}: Codable \\{([^}]+)`, 'g'),
    );

    expect(findMatches(body!, /(?:let|var) (\w+):/g).sort()).toEqual(
      expectedNames,
    );
  });

  test("has the fixture's fields in Kotlin", () => {
    const [parameters] = findMatches(
      readText(`${KOTLIN_ROOT}/widget/core/WidgetState.kt`),
      new RegExp(`data class ${typeName}\\(([^)]+)`, 'g'),
    );

    expect(findMatches(parameters!, /(\w+):/g).sort()).toEqual(expectedNames);
  });
});
