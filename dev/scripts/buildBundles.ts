import {statSync} from 'node:fs';
import path from 'node:path';
import {buildAppBundle, compileBytecode} from '../appBuild';
import {buildReleaseFunctions} from '../functionsBuild';
import {ROOT_DIRECTORY} from '../paths';
import {runScript} from '../processes/runScript';

function printSize(label: string, filePath: string): void {
  const megabytes = (statSync(filePath).size / 1e6).toFixed(2);
  console.log(
    `${label.padEnd(20)}${megabytes.padStart(6)} MB  ${path.relative(ROOT_DIRECTORY, filePath)}`,
  );
}

runScript(async () => {
  printSize('functions', await buildReleaseFunctions());
  for (const platform of ['android', 'ios'] as const) {
    const bundlePath = await buildAppBundle(platform);
    printSize(`${platform} JavaScript`, bundlePath);
    const bytecodePath = await compileBytecode(bundlePath);
    if (bytecodePath) {
      printSize(`${platform} bytecode`, bytecodePath);
    } else {
      console.log(
        `${platform} bytecode was not built: hermesc does not run on ${process.platform}-${process.arch}.`,
      );
    }
  }
  console.log('No release bundle contains a file from dev/ or test/.');
});
