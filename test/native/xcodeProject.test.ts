import {existsSync} from 'node:fs';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {APPLICATION_ID} from '../../lib/Domain/storeIdentifiers';
import {findMatches, listFiles, readText} from './support/nativeFiles';
import {resolveFromRoot} from '../../dev/paths';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  buildPhases?: string[];
  dependencies?: string[];
  target?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
}

const projectText = readText('ios/Countalong.xcodeproj/project.pbxproj');
const project = parse(projectText);
const objects = project.objects as unknown as Record<string, ProjectObject>;

function getObjects(ids: string[] = []): ProjectObject[] {
  return ids.map(id => objects[id]!);
}

function listFilePaths(id: string, directory: string): [string, string][] {
  const {children, path: ownPath = ''} = objects[id]!;
  const fullPath = path.posix.join(directory, ownPath);
  return children
    ? children.flatMap(childId => listFilePaths(childId, fullPath))
    : [[id, fullPath]];
}

const filePaths = new Map(
  listFilePaths(objects[project.rootObject!]!.mainGroup!, 'ios'),
);

function getTarget(targetName: string): ProjectObject {
  return Object.values(objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  )!;
}

function listPhaseFiles(targetName: string, phaseType: string) {
  return getObjects(getTarget(targetName).buildPhases)
    .filter(({isa}) => isa === phaseType)
    .flatMap(({files}) => getObjects(files))
    .map(({fileRef}) => filePaths.get(fileRef!))
    .sort();
}

test('defines every object that it references', () => {
  const ids = findMatches(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test('runs only scripts that exist', () => {
  const scripts = findMatches(projectText, /\$SRCROOT\/(scripts\/[\w.-]+)/g);

  expect([...new Set(scripts)].map(name => `ios/${name}`).sort()).toEqual(
    listFiles(['ios/scripts'], /\.sh$/),
  );
});

test('builds the widget extension with the app and embeds it', () => {
  const dependencies = getObjects(getTarget('Countalong').dependencies);

  expect(dependencies.map(({target}) => objects[target!]!.name)).toEqual([
    'CountalongWidgets',
  ]);
  expect(listPhaseFiles('Countalong', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/CountalongWidgets.appex',
  ]);
});

describe.each([
  {targetName: 'Countalong', bundleId: APPLICATION_ID},
  {targetName: 'CountalongWidgets', bundleId: `${APPLICATION_ID}.widgets`},
])('$targetName', ({targetName, bundleId}) => {
  const configurations = getObjects(
    objects[getTarget(targetName).buildConfigurationList!]!.buildConfigurations,
  ).map(({buildSettings}) => buildSettings!);

  test('compiles its own sources and the shared ones', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listFiles([`ios/${targetName}`, 'ios/Shared'], /\.(swift|mm)$/),
    );
  });

  test('bundles its assets and privacy manifest', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      listFiles([`ios/${targetName}`], /\.(xcassets|xcprivacy)$/),
    );
  });

  test('has its bundle ID in both configurations', () => {
    expect(
      configurations.map(settings => settings.PRODUCT_BUNDLE_IDENTIFIER),
    ).toEqual([bundleId, bundleId]);
  });

  test('names an Info.plist and entitlements that exist', () => {
    const missingPaths = configurations
      .flatMap(settings => [
        settings.INFOPLIST_FILE!,
        settings.CODE_SIGN_ENTITLEMENTS!,
      ])
      .filter(name => !existsSync(resolveFromRoot('ios', name)));

    expect(missingPaths).toEqual([]);
  });
});
