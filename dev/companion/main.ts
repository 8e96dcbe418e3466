import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { KEY_BYTE_COUNT } from '@/domain/protocol/constants';

import { createFakeHost } from '../fakeHost';
import type { FakeHost } from '../host/types';
import { wrapNodeSocket } from '../network/nodeStream';
import { nodeCrypto } from '../nodeCrypto';

import { createFfmpegFrameSource } from './ffmpegFrameSource';
import { assertEncoderAvailable } from './h264Encoder';
import { advertiseHost } from './mdnsAdvertiser';
import { parseOptions, USAGE, type CompanionOptions } from './options';
import { readStateFile, writeStateFile } from './stateFile';
import { attachTerminal } from './terminal';

/** Returns a host whose key and paired tablets are kept in `stateFile`. */
function createPersistentHost({ hostName, stateFile }: CompanionOptions): FakeHost {
  const storedState = readStateFile(stateFile);
  const privateKey = storedState?.privateKey ?? nodeCrypto.createRandomBytes(KEY_BYTE_COUNT);
  const host = createFakeHost({
    crypto: nodeCrypto,
    hostName,
    privateKey,
    createFrameSource: createFfmpegFrameSource,
    isInputRecorded: false,
  });
  storedState?.tabletKeys.forEach((tabletKey) => host.trustTablet(tabletKey));

  const saveState = (): void =>
    writeStateFile(stateFile, { privateKey, tabletKeys: host.trustedTabletKeys });
  if (!storedState) saveState();
  host.on('changed', saveState);
  return host;
}

async function startServer(host: FakeHost, options: CompanionOptions): Promise<AddressInfo> {
  const server = createServer((socket) => host.acceptConnection(wrapNodeSocket(socket)));
  try {
    await once(
      server.listen(options.port, options.isLanEnabled ? '0.0.0.0' : '127.0.0.1'),
      'listening',
    );
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${options.port} is in use. Pass another with --port`, { cause });
  }
  return server.address() as AddressInfo;
}

async function runCompanion(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options.isHelpRequested) return console.log(USAGE);
  assertEncoderAvailable();

  const host = createPersistentHost(options);
  const { address, port } = await startServer(host, options);
  if (options.isLanEnabled) await advertiseHost(host, port);
  attachTerminal(host, options.isAutoApproveEnabled);

  console.log(`${host.hostName}, fingerprint ${host.fingerprint}`);
  console.log(`Listening on ${address}:${port}`);
  console.log(
    options.isLanEnabled
      ? 'Advertising by mDNS. Open Sparepane on a tablet on the same network.'
      : 'Pass --lan to let a tablet on the network find this computer.',
  );
}

runCompanion().catch((error: Error) => {
  console.error(`dev:companion: ${error.message}`);
  process.exit(1);
});
