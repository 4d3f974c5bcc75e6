import {packages} from '../../package-lock.json';
import {dependencies} from '../../package.json';
import {
  ANDROID_MAIN,
  findElements,
  listFiles,
  readText,
  readXml,
} from './support/nativeFiles';

const ANALYTICS_PATTERN =
  /analytics|crashlytics|mlkit|ml-kit|sentry|bugsnag|amplitude|mixpanel|appsflyer|datadog|posthog|@segment|facebook-?sdk|fbsdk|admob|play-services-(ads|measurement)/i;

/** Firebase's umbrella package installs its analytics module, which the app never imports. */
const UNIMPORTED_PACKAGE_PATTERN = /^node_modules\/@firebase\/analytics/;

test('installs no analytics package', () => {
  expect(
    Object.keys(packages).filter(
      name =>
        ANALYTICS_PATTERN.test(name) && !UNIMPORTED_PACKAGE_PATTERN.test(name),
    ),
  ).toEqual([]);
});

test('imports only the Firebase modules for accounts, data and functions', () => {
  const source = ['App.tsx', 'nativeApp.tsx']
    .concat(listFiles(['lib', 'components'], /\.tsx?$/))
    .map(readText)
    .join('\n');

  expect(new Set(source.match(/(?<=from ')@?firebase[^']*/g))).toEqual(
    new Set([
      'firebase/app',
      'firebase/auth',
      'firebase/firestore',
      'firebase/functions',
    ]),
  );
});

test('links no analytics library through Gradle or CocoaPods', () => {
  const libraryBuildFiles = listFiles(
    Object.keys(dependencies)
      .filter(name => name.includes('react-native'))
      .map(name => `node_modules/${name}`),
    /^node_modules\/(@[^/]+\/)?[^/]+\/(android\/build\.gradle(\.kts)?|[^/]+\.podspec)$/,
  );
  const buildFiles = [
    ...libraryBuildFiles,
    'android/app/build.gradle',
    'ios/Podfile',
  ];

  expect(libraryBuildFiles.length).toBeGreaterThan(20);
  expect(
    buildFiles.filter(filePath => ANALYTICS_PATTERN.test(readText(filePath))),
  ).toEqual([]);
});

test("removes the service through which Play Billing's usage logs upload", () => {
  const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);

  expect(
    findElements(manifest, 'service').map(({attributes}) => attributes),
  ).toContainEqual({
    'android:name':
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'tools:node': 'remove',
  });
});
