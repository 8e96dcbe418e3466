import assert from 'node:assert/strict';
import { readdirSync, readlinkSync } from 'node:fs';
import { test } from 'node:test';

import { setEgressRate } from './support/linkFaults';
import { connectNamespaces, createNamespace } from './support/namespaces';
import { waitUntil } from './support/waitUntil';

function readNamespaceId(pid) {
  try {
    return readlinkSync(`/proc/${pid}/ns/net`);
  } catch {
    return null;
  }
}

test('a namespace has no route to any other network', async (context) => {
  const namespace = await createNamespace(context);
  assert.match(namespace.runCommand('ip -brief link show up'), /^lo .*\n$/);
});

test('no process stays in a namespace after its scope ends, not even a daemon', async () => {
  const cleanUps = [];
  const namespace = await createNamespace({ after: (cleanUp) => cleanUps.push(cleanUp) });
  const namespaceId = readNamespaceId(namespace.holderPid);
  const isInUse = () => readdirSync('/proc').some((pid) => readNamespaceId(pid) === namespaceId);
  const script = 'setsid sleep 600 >/dev/null 2>&1 & echo ready; wait';
  await namespace.startProcess(['sh', '-c', script]).waitForOutput(/ready/);
  assert.ok(isInUse());

  await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
  await waitUntil(() => !isInUse());
});

test('a link shaped to 2 Mbit/s takes at least 1 s for 300 kB', async (context) => {
  const [senderEnd, receiverEnd] = connectNamespaces(
    await createNamespace(context),
    await createNamespace(context),
  );
  setEgressRate(senderEnd, 2_000_000);
  const sender = senderEnd.namespace.startProcess([
    process.execPath,
    '--eval',
    `net.createServer((socket) => socket.end(Buffer.alloc(300000))).listen(9000, () => console.log('ready'))`,
  ]);
  await sender.waitForOutput(/ready/);
  const receiver = receiverEnd.namespace.startProcess([
    process.execPath,
    '--eval',
    `const startMs = Date.now();
     net.connect(9000, '${senderEnd.address}').resume().on('end', () => console.log(Date.now() - startMs + ' ms'))`,
  ]);
  const [, durationMs] = await receiver.waitForOutput(/^(\d+) ms/);
  assert.ok(Number(durationMs) >= 1_000, `The transfer took ${durationMs} ms`);
});
