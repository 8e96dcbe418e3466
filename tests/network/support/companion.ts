import { join } from 'node:path';

import { startProcess, type CleanupScope, type ManagedProcess } from './managedProcess';
import type { NetworkNamespace } from './namespaces';
import { createTemporaryDirectory } from './temporaryDirectory';

export function createNpmCommand(scriptName: string, ...args: string[]): string[] {
  return ['npm', 'run', '--silent', '--no-update-notifier', scriptName, '--', ...args];
}

export function createStateFilePath(scope: CleanupScope): string {
  return join(createTemporaryDirectory(scope), 'companion.json');
}

async function waitUntilListening(companion: ManagedProcess) {
  const [, fingerprint, address, port] = await companion.waitForOutput(
    /fingerprint (\w+)\nListening on ([\d.]+):(\d+)\n/,
  );
  const endpoint = { address: address!, port: Number(port) };
  return Object.assign(companion, { fingerprint: fingerprint!, endpoint });
}

/** Runs `npm run dev:companion` on a free loopback port. */
export function startLoopbackCompanion(
  scope: CleanupScope,
  args: string[] = [],
  stateFile = createStateFilePath(scope),
) {
  const command = createNpmCommand('dev:companion', '--port', '0', '--state-file', stateFile);
  return waitUntilListening(startProcess(scope, [...command, ...args]));
}

/** Runs `npm run dev:companion -- --lan`. It takes a namespace, to keep mDNS off real networks. */
export function startLanCompanion(
  scope: CleanupScope,
  namespace: NetworkNamespace,
  args: string[] = [],
) {
  const stateFile = createStateFilePath(scope);
  const command = createNpmCommand('dev:companion', '--lan', '--state-file', stateFile);
  return waitUntilListening(namespace.startProcess([...command, ...args]));
}
