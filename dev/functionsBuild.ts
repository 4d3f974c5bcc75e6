import type {BuildOptions} from 'esbuild';
import {ROOT_DIRECTORY} from './paths';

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
    sourcemap: true,
    logLevel: 'warning',
  } satisfies BuildOptions;
}
