import {execFileSync} from 'node:child_process';
import {resolveFromRoot} from '../../../dev/paths';

/** Global setup of the browser tests. Metro runs outside Jest's module transform and NODE_ENV. */
export default function buildPreview(): void {
  execFileSync(
    process.execPath,
    ['--import=tsx', resolveFromRoot('dev/scripts/buildPreview.ts')],
    {
      stdio: 'inherit',
      env: {...process.env, NODE_ENV: 'development'},
    },
  );
}
