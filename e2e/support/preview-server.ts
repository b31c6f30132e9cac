import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './paths';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

/** Any path that is not an exported file is a route of the app. */
function resolveFile(requestUrl = '/'): string {
  const { pathname } = new URL(requestUrl, 'http://127.0.0.1');
  const filePath = path.join(PREVIEW_DIRECTORY, pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html');
}

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer((request, response) => {
    const filePath = resolveFile(request.url);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}
