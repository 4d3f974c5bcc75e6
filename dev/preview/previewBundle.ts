import {createConnectMiddleware, loadConfig, runBuild} from 'metro';
import {mkdirSync} from 'node:fs';
import type {RequestListener} from 'node:http';
import path from 'node:path';
import {PHONE_BUNDLE_PATH, resolveFromRoot} from '../paths';
import {addCleanup} from '../processes/runScript';

function loadPreviewConfig() {
  return loadConfig({config: resolveFromRoot('dev/metro.config.js')});
}

/** Writes the phone's bundle for Playwright to load. The default, a development build, keeps React's warnings. */
export async function buildPhoneBundle({
  isRelease = false,
  outputPath = PHONE_BUNDLE_PATH,
} = {}): Promise<void> {
  mkdirSync(path.dirname(outputPath), {recursive: true});
  await runBuild(await loadPreviewConfig(), {
    entry: 'dev/preview/phone/phoneEntry.tsx',
    platform: 'web',
    dev: !isRelease,
    minify: false,
    bundleOut: outputPath,
  });
}

/** Returns a handler that bundles the current source on each request. */
export async function startPreviewBundler(): Promise<RequestListener> {
  const {middleware, end} = await createConnectMiddleware(
    await loadPreviewConfig(),
    {watch: true},
  );
  addCleanup(end);
  const handleRequest = middleware as (
    ...args: [...Parameters<RequestListener>, () => void]
  ) => void;
  return (request, response) =>
    handleRequest(request, response, () => response.writeHead(404).end());
}
