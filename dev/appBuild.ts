/** Builds release bundles with the commands and flags that Gradle and Xcode use. */
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {resolveFromRoot} from './paths';
import {runCommand} from './processes/childProcess';
import {ScriptError} from './processes/runScript';
import {assertReleaseSources} from './releaseCheck';

const HERMESC_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

async function runBuildStep(command: string, args: string[]): Promise<void> {
  if (
    (await runCommand(command, args, {
      stdio: ['ignore', 'ignore', 'inherit'],
    })) !== 0
  ) {
    throw new ScriptError(`Failed: ${command} ${args.join(' ')}`);
  }
}

/** Returns the path of the JavaScript bundle. */
export async function buildAppBundle(
  platform: 'android' | 'ios',
): Promise<string> {
  const bundlePath = resolveFromRoot(`build/bundles/${platform}/index.js`);
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  await runBuildStep(resolveFromRoot('node_modules/.bin/react-native'), [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  assertReleaseSources(
    platform,
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  );
  return bundlePath;
}

/** Returns the path of the bytecode, or null where npm has no Hermes compiler (Linux on Arm). */
export async function compileBytecode(
  bundlePath: string,
): Promise<string | null> {
  const directoryName =
    HERMESC_DIRECTORIES[`${process.platform}-${process.arch}`];
  if (!directoryName) {
    return null;
  }
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  await runBuildStep(
    resolveFromRoot(
      'node_modules/hermes-compiler/hermesc',
      directoryName,
      'hermesc',
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return bytecodePath;
}
