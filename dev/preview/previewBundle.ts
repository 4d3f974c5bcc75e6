import {createConnectMiddleware, loadConfig, runBuild} from 'metro';
import {mkdirSync} from 'node:fs';
import type {RequestListener} from 'node:http';
import path from 'node:path';
import {PHONE_BUNDLE_PATH, resolveFromRoot} from '../paths';
import {addCleanup} from '../processes/runScript';

function loadPreviewConfig() {
  return loadConfig({config: resolveFromRoot('dev/metro.config.js')});
}

/** Writes the phone's development bundle, which keeps React's warnings, for Playwright to load. */
export async function buildPhoneBundle(): Promise<void> {
  mkdirSync(path.dirname(PHONE_BUNDLE_PATH), {recursive: true});
  await runBuild(await loadPreviewConfig(), {
    entry: 'dev/preview/phone/phoneEntry.tsx',
    platform: 'web',
    dev: true,
    minify: false,
    bundleOut: PHONE_BUNDLE_PATH,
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
