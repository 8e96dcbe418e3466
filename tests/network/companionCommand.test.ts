import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { test } from 'node:test';

import { createTabletProfile } from '../support/protocolFixtures';

import { createNpmCommand, createStateFilePath, startLoopbackCompanion } from './support/companion';
import { connectTablet } from './support/loopbackTablet';
import { createNodeCommand, startProcess } from './support/managedProcess';
import { createNamespace } from './support/namespaces';
import { waitUntil } from './support/waitUntil';

/** Runs `command` in a namespace, where an unintended listener is harmless, until it exits. */
async function runIsolated(context, command) {
  const commandProcess = (await createNamespace(context)).startProcess(command);
  return { exitCode: await commandProcess.waitForExit(), output: commandProcess.output };
}

async function answerPairing(context, companion, answer, profile) {
  const { received, result } = connectTablet(context, companion, { profile });
  const [, printedCode] = await companion.waitForOutput(/Pairing code: (\d{6})/);
  assert.equal(await waitUntil(() => received.pairingCode), printedCode);
  companion.writeLine(answer);
  return result;
}

test('listens on 127.0.0.1:28620 by default, and on nothing else', async (context) => {
  const namespace = await createNamespace(context);
  const command = createNpmCommand('dev:companion', '--state-file', createStateFilePath(context));
  await namespace.startProcess(command).waitForOutput(/Listening/);
  const sockets = namespace.runCommand('ss -Hlntu').trim().split('\n');
  assert.deepEqual(
    sockets.map((line) => line.split(/\s+/)[4]),
    ['127.0.0.1:28620'],
  );
});

test('"y" approves the tablet that shows the printed code', async (context) => {
  const result = await answerPairing(context, await startLoopbackCompanion(context), ' Y ');
  assert.equal(result.status, 'accepted');
});

test('"n" declines the tablet', async (context) => {
  const result = await answerPairing(context, await startLoopbackCompanion(context), 'n');
  assert.equal(result.failure.code, 'declined');
});

test('a tablet stays paired after a restart', async (context) => {
  const stateFile = createStateFilePath(context);
  const profile = createTabletProfile();
  const firstRun = await startLoopbackCompanion(context, [], stateFile);
  await answerPairing(context, firstRun, 'y', profile);
  await firstRun.waitForOutput(new RegExp(`Displays: ${profile.deviceName}`));
  await firstRun.kill();

  const { endpoint } = await startLoopbackCompanion(context, [], stateFile);
  const secondRun = { endpoint, fingerprint: firstRun.fingerprint };
  const { received, result } = connectTablet(context, secondRun, { profile, isPaired: true });
  assert.equal((await result).status, 'accepted');
  assert.equal(received.pairingCode, null);
});

test('only the owner can read the state file', async (context) => {
  const stateFile = createStateFilePath(context);
  await startLoopbackCompanion(context, [], stateFile);
  assert.equal(statSync(stateFile).mode & 0o777, 0o600);
});

test('a corrupt state file is reported and left unchanged', async (context) => {
  const stateFile = createStateFilePath(context);
  writeFileSync(stateFile, '{"privateKey":');
  const command = createNpmCommand('dev:companion', '--state-file', stateFile);
  const { exitCode, output } = await runIsolated(context, command);
  assert.match(output, /is not a readable state file/);
  assert.equal(exitCode, 1);
  assert.equal(readFileSync(stateFile, 'utf8'), '{"privateKey":');
});

test('--help prints the options', async (context) => {
  const { exitCode, output } = await runIsolated(
    context,
    createNpmCommand('dev:companion', '--help'),
  );
  assert.match(output, /^Usage: [^]*--lan/);
  assert.equal(exitCode, 0);
});

test('an unknown option is reported in one line', async (context) => {
  assert.deepEqual(await runIsolated(context, createNpmCommand('dev:companion', '--prot')), {
    exitCode: 1,
    output: "dev:companion: Unknown option '--prot'\n",
  });
});

test('a port in use is reported', async (context) => {
  const { endpoint } = await startLoopbackCompanion(context);
  await assert.rejects(
    startLoopbackCompanion(context, ['--port', String(endpoint.port)]),
    new RegExp(`Port ${endpoint.port} is in use`),
  );
});

test('a missing ffmpeg is reported', async (context) => {
  const emptyDirectory = dirname(createStateFilePath(context));
  const command = ['env', `PATH=${emptyDirectory}`, ...createNodeCommand('dev/companion/main.ts')];
  const { exitCode, output } = await runIsolated(context, command);
  assert.match(output, /ffmpeg was not found on PATH/);
  assert.equal(exitCode, 1);
});

test('check:companion passes against dev:companion', async (context) => {
  const { endpoint } = await startLoopbackCompanion(context, ['--auto-approve']);
  const command = createNpmCommand('check:companion', `${endpoint.address}:${endpoint.port}`);
  const check = startProcess(context, command);
  assert.equal(await check.waitForExit(), 0, check.output);
  assert.match(check.output, /^PASS /m);
});

test('check:companion fails when nothing listens', async (context) => {
  const command = createNpmCommand('check:companion', '127.0.0.1:28620');
  const { exitCode, output } = await runIsolated(context, command);
  assert.match(output, /^FAIL /m);
  assert.equal(exitCode, 1);
});
