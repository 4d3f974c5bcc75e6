import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  findMatches,
  listFiles,
  readPlist,
  readText,
} from './support/nativeFiles';
import {resolveFromRoot} from '../../dev/paths';

const TARGET_NAMES = ['Countalong', 'CountalongWidgets'];
const ASSETS = 'ios/Countalong/Images.xcassets';
const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_OPAQUE_RGB = 2;

const appInfo = readPlist('ios/Countalong/Info.plist');

describe.each(TARGET_NAMES)('%s', targetName => {
  test('allows no cleartext in App Transport Security', () => {
    expect(
      readPlist(`ios/${targetName}/Info.plist`).NSAppTransportSecurity,
    ).toEqual({NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false});
  });

  test('is entitled to the app group that the Swift code opens', () => {
    const entitlements = readPlist(
      `ios/${targetName}/${targetName}.entitlements`,
    );

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      findMatches(
        readText('ios/Shared/WidgetStore.swift'),
        /appGroupId = "(.+)"/g,
      ),
    );
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });
});

test('declares the collected data, for app functionality only', () => {
  const manifest = readPlist('ios/Countalong/PrivacyInfo.xcprivacy');

  expect(manifest.NSPrivacyCollectedDataTypes).toMatchObject(
    ['Name', 'UserID', 'OtherUserContent', 'PurchaseHistory', 'CrashData'].map(
      type => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ],
      }),
    ),
  );
});

test('asks for the camera and for no other protected resource', () => {
  expect(
    Object.keys(appInfo).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSCameraUsageDescription']);
});

test('declares the background fetch task', () => {
  expect(appInfo).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('opens Universal Links and the countalong scheme', () => {
  const entitlements = readPlist('ios/Countalong/Countalong.entitlements');

  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:$(ASSOCIATED_DOMAIN)',
  ]);
  expect(appInfo.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['countalong']},
  ]);
});

test('starts through SceneDelegate', () => {
  expect(appInfo.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    },
  });
});

test('has the assets that the launch screen names', () => {
  const {UIColorName, UIImageName} = appInfo.UILaunchScreen as Record<
    string,
    string
  >;

  expect(listFiles([ASSETS], /set$/)).toEqual(
    expect.arrayContaining([
      `${ASSETS}/${UIColorName}.colorset`,
      `${ASSETS}/${UIImageName}.imageset`,
    ]),
  );
});

test('lists exactly the image files of the asset catalog', () => {
  const listedFiles = listFiles([ASSETS], /Contents\.json$/).flatMap(filePath =>
    findMatches(readText(filePath), /"filename": "(.+)"/g).map(
      name => `${path.dirname(filePath)}/${name}`,
    ),
  );

  expect(listedFiles.sort()).toEqual(listFiles([ASSETS], /\.png$/));
});

test('has an app icon without the alpha channel that the App Store refuses', () => {
  const icon = readFileSync(
    resolveFromRoot(ASSETS, 'AppIcon.appiconset/AppIcon.png'),
  );

  expect(icon[PNG_COLOUR_TYPE_OFFSET]).toBe(PNG_OPAQUE_RGB);
});
