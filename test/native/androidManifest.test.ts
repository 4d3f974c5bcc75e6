import {existsSync} from 'node:fs';
import {resolveFromRoot} from '../../dev/paths';
import {dependencies} from '../../package.json';
import {kotlinFiles, MANIFEST_PATH, readResource} from './support/androidFiles';
import {
  findElements,
  findMatches,
  KOTLIN_ROOT,
  readText,
  readXml,
  type XmlElement,
} from './support/nativeFiles';

const manifest = readXml(MANIFEST_PATH);
const application = findElements(manifest, 'application')[0]!;
const permissions = findElements(manifest, 'uses-permission');
const components = application.children.filter(element => !isRemoved(element));

function getName(element: XmlElement): string {
  return element.attributes['android:name']!;
}

function isRemoved(element: XmlElement): boolean {
  return element.attributes['tools:node'] === 'remove';
}

function readCleartextSetting(sourceSet: string) {
  const config = readXml(
    `android/app/src/${sourceSet}/res/xml/network_security_config.xml`,
  );
  return config.children.map(
    ({attributes}) => attributes.cleartextTrafficPermitted,
  );
}

test('requests only the permissions in use', () => {
  const requested = permissions.filter(element => !isRemoved(element));

  expect(requested.map(getName).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test("requests or removes every permission of the dependencies' source manifests", () => {
  const mergedNames = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolveFromRoot(filePath)))
    .flatMap(filePath => findElements(readXml(filePath), 'uses-permission'))
    .map(getName);

  expect(mergedNames).toContain('android.permission.USE_BIOMETRIC');
  expect(permissions.map(getName)).toEqual(expect.arrayContaining(mergedNames));
});

test('permits cleartext in debug builds only', () => {
  expect(application.attributes['android:networkSecurityConfig']).toBe(
    '@xml/network_security_config',
  );
  expect(readCleartextSetting('main')).toEqual(['false']);
  expect(readCleartextSetting('debug')).toEqual(['true']);
});

test('disables backup and names the data extraction rules', () => {
  expect(application.attributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('keeps the left-to-right layout that its English text and chevrons assume', () => {
  expect(application.attributes['android:supportsRtl']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all storage from %s',
  tag => {
    const rules = readResource('xml/data_extraction_rules');

    expect(findElements(rules, tag)[0]!.children).toMatchObject(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        tag: 'exclude',
        attributes: {domain, path: '.'},
      })),
    );
  },
);

test('exports no component that can change a counter unattended', () => {
  const exported = components.filter(
    ({attributes}) => attributes['android:exported'] !== 'false',
  );

  expect(exported.map(getName)).toEqual([
    '.MainActivity',
    '.widget.WidgetConfigurationActivity',
  ]);
});

test('names a Kotlin class for the application and every component', () => {
  const expectedFiles = [application, ...components].map(
    element => `${KOTLIN_ROOT}${getName(element).replace(/\./g, '/')}.kt`,
  );

  expect(kotlinFiles).toEqual(expect.arrayContaining(expectedFiles));
});

test('opens verified invite links and the countalong scheme', () => {
  const linkFilters = findElements(application, 'intent-filter').flatMap(
    filter =>
      findElements(filter, 'data').map(({attributes}) => ({
        ...filter.attributes,
        ...attributes,
      })),
  );

  expect(linkFilters).toEqual([
    {
      'android:autoVerify': 'true',
      'android:scheme': 'https',
      'android:host': '${linkHost}',
      'android:path': '/join',
    },
    {'android:scheme': 'countalong'},
  ]);
});

test('handles the action of every launcher shortcut', () => {
  const shortcuts = readResource('xml/shortcuts');
  const declaredActions = findElements(shortcuts, 'intent').map(
    ({attributes}) => attributes['android:action'],
  );
  const source = readText(`${KOTLIN_ROOT}/shortcut/ShortcutAction.kt`);

  expect(declaredActions).toHaveLength(3);
  expect(findMatches(source, /"(com\.countalong[\w.]+)"/g)).toEqual(
    declaredActions,
  );
});

test('takes every release signing value from the environment', () => {
  const buildScript = readText('android/app/build.gradle');

  expect(
    findMatches(buildScript, /System\.getenv\("(ANDROID_\w+)"\)/g),
  ).toHaveLength(4);
  expect(buildScript).not.toMatch(/signingConfigs\.debug|Password\s*=?\s*['"]/);
});
