import {resolveFromRoot} from '../../dev/paths';
import {assertReleaseSources} from '../../dev/releaseCheck';

describe('assertReleaseSources', () => {
  test.each([
    ['a relative path in dev/', 'dev/addresses.ts', 'dev/addresses.ts'],
    [
      'an absolute path in test/',
      resolveFromRoot('test/fakes/fakeBilling.ts'),
      'test/fakes/fakeBilling.ts',
    ],
  ])('names %s', (_description, sourcePath, expectedPath) => {
    expect(() => assertReleaseSources('ios', ['App.tsx', sourcePath])).toThrow(
      `The ios release bundle contains ${expectedPath}.`,
    );
  });

  test("accepts a package's own test directory", () => {
    expect(() =>
      assertReleaseSources('ios', ['node_modules/library/test/index.js']),
    ).not.toThrow();
  });
});
