import {spawnSync} from 'node:child_process';
import {
  parseReleaseSettings,
  RELEASE_SETTING_NAMES,
} from '../../lib/Platform/releaseSettings';
import {findMatches, readText} from './support/nativeFiles';
import {ROOT_DIRECTORY} from '../../dev/paths';

const VALID_SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  LINK_ORIGIN: 'https://countalong.example',
  API_ORIGIN: 'https://functions.example/serveApi',
  SUPPORT_EMAIL: 'help@countalong.example',
};

function runBuildCheck(variables: Record<string, string>) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkReleaseSettings.ts', 'LINK_HOST'],
    {
      cwd: ROOT_DIRECTORY,
      env: {...VALID_SETTINGS, ...variables},
      encoding: 'utf8',
    },
  );
}

test('removes surrounding spaces and trailing slashes from URLs', () => {
  const {config} = parseReleaseSettings({
    ...VALID_SETTINGS,
    LINK_ORIGIN: ' https://countalong.example/ ',
  });

  expect(config.linkOrigin).toBe('https://countalong.example');
});

test.each(RELEASE_SETTING_NAMES)('names %s when it is missing', name => {
  for (const value of [undefined, ' ']) {
    expect(() =>
      parseReleaseSettings({...VALID_SETTINGS, [name]: value}),
    ).toThrow(new RegExp(`: ${name} is missing$`));
  }
});

test.each([
  ['LINK_ORIGIN', 'http://countalong.example'],
  ['LINK_ORIGIN', 'https://functions.example/servePages'],
  ['API_ORIGIN', 'http://functions.example'],
  ['API_ORIGIN', 'functions.example'],
  ['SUPPORT_EMAIL', 'help'],
])('refuses %s=%s', (name, value) => {
  expect(() =>
    parseReleaseSettings({...VALID_SETTINGS, [name]: value}),
  ).toThrow(`${name} must be`);
});

test.each([
  ['sample.env', /^(\w+)=$/gm],
  ['index.js', /^ {2}([A-Z_]+),$/gm],
])('%s lists every setting', (filePath, pattern) => {
  expect(new Set(findMatches(readText(filePath), pattern))).toEqual(
    new Set(RELEASE_SETTING_NAMES),
  );
});

describe('the build check', () => {
  test('passes with complete settings', () => {
    expect(runBuildCheck({LINK_HOST: 'countalong.example'}).status).toBe(0);
  });

  test('names a missing build variable', () => {
    expect(runBuildCheck({})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Missing build variables: LINK_HOST'),
    });
  });

  test('refuses a LINK_HOST that differs from LINK_ORIGIN', () => {
    expect(runBuildCheck({LINK_HOST: 'other.example'})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('LINK_HOST must be countalong.example'),
    });
  });
});
