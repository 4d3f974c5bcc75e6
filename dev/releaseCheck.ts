import path from 'node:path';
import {ROOT_DIRECTORY} from './paths';
import {ScriptError} from './processes/runScript';

/** Throws if a release bundle's `sourcePaths`, absolute or relative to the root, include dev/ or test/. */
export function assertReleaseSources(
  bundleName: string,
  sourcePaths: string[],
): void {
  const forbiddenPaths = sourcePaths
    .map(sourcePath =>
      path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, sourcePath)),
    )
    .filter(relativePath => /^(dev|test)[/\\]/.test(relativePath));
  if (forbiddenPaths.length > 0) {
    throw new ScriptError(
      `The ${bundleName} release bundle contains ${forbiddenPaths.join(', ')}.`,
    );
  }
}
