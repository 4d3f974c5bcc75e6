import {readResource} from './support/androidFiles';
import {findElements, findMatches, readText} from './support/nativeFiles';

const SHORTCUT_NAMES = [
  'Change counter by N',
  'Get counter value',
  'Reset counter',
];

function resolveString(reference: string | undefined): string | undefined {
  return findElements(readResource('values/strings'), 'string').find(
    ({attributes}) => `@string/${attributes.name}` === reference,
  )?.text;
}

function findIntentTitle(source: string, intent: string): string | undefined {
  return findMatches(
    source,
    new RegExp(
      `struct ${intent}: AppIntent \\{\\s+static let title: \\w+ = "(.+)"`,
      'g',
    ),
  )[0];
}

test('Android declares the three shortcuts by name', () => {
  const labels = findElements(readResource('xml/shortcuts'), 'shortcut').map(
    ({attributes}) => resolveString(attributes['android:shortcutLongLabel']),
  );

  expect(labels).toEqual(SHORTCUT_NAMES);
});

test('iOS declares the three shortcuts by name', () => {
  const source = readText('ios/Countalong/Shortcuts/CounterIntents.swift');

  const titles = findMatches(source, /AppShortcut\(\s+intent: (\w+)/g).map(
    intent => findIntentTitle(source, intent),
  );

  expect(titles).toEqual(SHORTCUT_NAMES);
});
