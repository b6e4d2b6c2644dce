import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import serveStatic from 'sirv';
import which from 'which';
import { runExpo } from './expo-cli';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../browser', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
// Each test has a server on its own port, so the address is filled in when the bundle is served.
const API_URL_PLACEHOLDER = 'http://api.invalid';

export async function buildWebExport(): Promise<void> {
  await runExpo(['export', '--platform', 'web'], {
    cwd: PROJECT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER },
  });
}

export async function serveWebExport(
  getApiUrl: () => string,
): Promise<{ url: string; close: () => void }> {
  const serveFile = serveStatic(OUTPUT_DIRECTORY, { single: true, dotfiles: true });
  const server = createServer((request, response) => {
    const bundlePath = /^\/_expo\/static\/js\/web\/index-\w+\.js$/.exec(request.url ?? '')?.[0];
    if (!bundlePath) return serveFile(request, response);
    void readFile(path.join(OUTPUT_DIRECTORY, bundlePath), 'utf8').then((code) =>
      response
        .setHeader('content-type', 'text/javascript')
        .end(code.replaceAll(API_URL_PLACEHOLDER, getApiUrl())),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Launch options for `CHROMIUM_PATH`, else the Chromium on PATH, else the installed Chrome. */
export function locateChromium(): { executablePath: string } | { channel: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
