import {once} from 'node:events';
import {createReadStream, readdirSync} from 'node:fs';
import {createServer, type RequestListener, type Server} from 'node:http';
import path from 'node:path';
import type {TestLogin} from '../../test/fakes/onboarding';
import {LOOPBACK_HOST} from '../addresses';
import {resolveFromRoot} from '../paths';

export interface LandingSettings {
  portOffset: number;
  testLogins: TestLogin[];
}

const PUBLIC_DIRECTORY = resolveFromRoot('dev/preview/public');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
};

/** Serves the preview's static files, and hands other requests to `handleOtherRequest`. */
export async function startPreviewServer(
  port: number,
  handleOtherRequest: RequestListener,
): Promise<Server> {
  const publicFileNames = readdirSync(PUBLIC_DIRECTORY);
  const server = createServer((request, response) => {
    const fileName = request.url?.split('?')[0]?.slice(1) || 'index.html';
    if (!publicFileNames.includes(fileName)) {
      handleOtherRequest(request, response);
      return;
    }
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[path.extname(fileName)],
    });
    createReadStream(path.join(PUBLIC_DIRECTORY, fileName)).pipe(response);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
