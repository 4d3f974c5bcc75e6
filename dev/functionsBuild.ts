import {build, type BuildOptions} from 'esbuild';
import {rmSync} from 'node:fs';
import path from 'node:path';
import {buildPageAssets} from '../functions/scripts/buildPageAssets';
import {resolveFromRoot, ROOT_DIRECTORY} from './paths';
import {assertReleaseSources} from './releaseCheck';

/** Bundles `lib/Domain` and its libraries in; Cloud Functions installs the two Firebase packages. */
export function createFunctionsBuildOptions(
  entryFile: string,
  outputFile: string,
) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    loader: {'.md': 'text', '.html': 'text', '.pem': 'text'},
    plugins: [
      {
        name: 'page-assets',
        setup: ({onEnd}) =>
          onEnd(() =>
            buildPageAssets(path.join(path.dirname(outputFile), 'public')),
          ),
      },
    ],
    sourcemap: true,
    logLevel: 'warning',
  } satisfies BuildOptions;
}

/** Makes functions/ deployable. Returns the path of the bundle. */
export async function buildReleaseFunctions(): Promise<string> {
  const bundlePath = resolveFromRoot('functions/build/index.js');
  rmSync(resolveFromRoot('functions/build'), {recursive: true, force: true});
  const {metafile} = await build({
    ...createFunctionsBuildOptions('functions/src/index.ts', bundlePath),
    metafile: true,
  });
  assertReleaseSources('functions', Object.keys(metafile.inputs));
  return bundlePath;
}
