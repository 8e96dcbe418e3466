import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../../dist/preview');

/** Playwright's global setup: serves the exported preview on a free loopback port. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} does not exist. Run "npm run export:preview" first.`);
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPORTED_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => {
    server.closeAllConnections();
    server.close();
  };
}
