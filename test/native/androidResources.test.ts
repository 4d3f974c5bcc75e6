import path from 'node:path';
import {PALETTES} from '../../styles/palettes';
import {
  kotlinFiles,
  MANIFEST_PATH,
  readResource,
  resourceFiles,
} from './support/androidFiles';
import {
  findElements,
  findMatches,
  readText,
  readXml,
  type XmlElement,
} from './support/nativeFiles';

/** The view classes that RemoteViews can inflate, as far as the widget uses them. */
const REMOTE_VIEW_TAGS = [
  'Chronometer',
  'FrameLayout',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'TextView',
  'include',
];

/** Returns names such as `string/app_name`. */
function listDefinitions(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const root = readXml(filePath);
  return type === 'values'
    ? root.children.map(({tag, attributes}) => `${tag}/${attributes.name}`)
    : [`${type}/${path.basename(filePath, '.xml')}`];
}

function listReferences(): string[] {
  const xml = [...resourceFiles, MANIFEST_PATH].map(readText).join();
  const kotlin = kotlinFiles.map(readText).join();
  const pushService = readText('lib/Platform/Native/pushService.ts');
  return [
    ...findMatches(xml, /@([a-z]+\/[\w.]+)/g),
    ...findMatches(kotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
    ...findMatches(pushService, /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];
}

function listTags(element: XmlElement): string[] {
  return [element.tag, ...element.children.flatMap(listTags)];
}

test('defines every referenced resource', () => {
  const definitions = resourceFiles.flatMap(filePath => [
    ...listDefinitions(filePath),
    ...findMatches(readText(filePath), /@\+(id\/\w+)/g),
  ]);

  expect(listReferences().filter(name => !definitions.includes(name))).toEqual(
    [],
  );
});

test('references every defined resource', () => {
  const references = listReferences();

  expect(
    resourceFiles
      .flatMap(listDefinitions)
      .filter(name => !references.includes(name)),
  ).toEqual([]);
});

test('builds the widget layouts from views that RemoteViews supports', () => {
  const tags = resourceFiles
    .filter(filePath => filePath.includes('/layout/widget_'))
    .flatMap(filePath => listTags(readXml(filePath)));

  expect([...new Set(tags)].sort()).toEqual(REMOTE_VIEW_TAGS);
});

test('has an adaptive launcher icon with a monochrome layer', () => {
  const icon = readResource('mipmap-anydpi/ic_launcher');

  expect(listTags(icon)).toEqual([
    'adaptive-icon',
    'background',
    'foreground',
    'monochrome',
  ]);
});

test("uses the navy palette's colours as the brand colours", () => {
  const colours = findElements(readResource('values/colors'), 'color').map(
    ({attributes, text}) => [attributes.name, text],
  );

  expect(Object.fromEntries(colours)).toMatchObject({
    brand_base: PALETTES.navy.base,
    brand_dark: PALETTES.navy.dark,
  });
});
