import { hex } from '@scure/base';

import { concatBytes } from '@/domain/protocol/bytes';
import { encodeJson } from '@/domain/protocol/json';
import { MESSAGE_TYPE_BYTES, type MessageType } from '@/domain/protocol/messageTypes';
import { encodePreamble } from '@/domain/protocol/records';

import { createSyntheticFrameSource } from '../../dev/host/syntheticFrameSource';
import type { FrameSource } from '../../dev/host/types';
import { nodeCrypto } from '../../dev/nodeCrypto';

import { createTestHost } from './protocolFixtures';

type Rewrite = (plaintext: Uint8Array) => Uint8Array;

/** Replaces a message with one that the receiver ignores. */
export const dropMessage: Rewrite = () => Uint8Array.of(0xfe);

export function changeJson(changes: object): Rewrite {
  return (plaintext) => {
    const body = JSON.parse(new TextDecoder().decode(plaintext.subarray(1)));
    return concatBytes(plaintext.subarray(0, 1), encodeJson({ ...body, ...changes }));
  };
}

function applyRewrite(
  typeByte: number,
  rewrite: Rewrite,
  plaintext: Uint8Array,
  associatedData: Uint8Array,
) {
  return associatedData.length === 0 && plaintext[0] === typeByte ? rewrite(plaintext) : plaintext;
}

/** Returns a simulated Mac whose outgoing messages of `type` are rewritten before encryption. */
export function createHostThatSends(type: MessageType, rewrite: Rewrite) {
  const encryptAesGcm = (key, nonce, associatedData, plaintext) =>
    nodeCrypto.encryptAesGcm(
      key,
      nonce,
      associatedData,
      applyRewrite(MESSAGE_TYPE_BYTES[type], rewrite, plaintext, associatedData),
    );
  return createTestHost({ crypto: { ...nodeCrypto, encryptAesGcm } });
}

/** Returns a simulated Mac whose incoming messages of `typeByte` are rewritten after decryption. */
export function createHostThatReads(typeByte: number, rewrite: Rewrite) {
  const decryptAesGcm = (key, nonce, associatedData, ciphertext) =>
    applyRewrite(
      typeByte,
      rewrite,
      nodeCrypto.decryptAesGcm(key, nonce, associatedData, ciphertext),
      associatedData,
    );
  return createTestHost({ crypto: { ...nodeCrypto, decryptAesGcm } });
}

/** Returns a simulated Mac that passes each `hello` to `rewrite` before it acts on it. */
export function createHostThatReadsHello(rewrite: (hello, host) => object) {
  function decryptAesGcm(key, nonce, associatedData, ciphertext) {
    const plaintext = nodeCrypto.decryptAesGcm(key, nonce, associatedData, ciphertext);
    const text = new TextDecoder().decode(plaintext);
    return text.startsWith('{"deviceId"') ? encodeJson(rewrite(JSON.parse(text), host)) : plaintext;
  }
  const host = createTestHost({ crypto: { ...nodeCrypto, decryptAesGcm } });
  return host;
}

/** Returns a simulated Mac in whose frames the first `searchHex` is replaced. */
export function createHostThatEncodes(searchHex: string, replacementHex: string) {
  function createFrameSource(): FrameSource {
    const source = createSyntheticFrameSource();
    return {
      ...source,
      encodeFrame: async (request) =>
        hex.decode(
          hex.encode(await source.encodeFrame(request)).replace(searchHex, replacementHex),
        ),
    };
  }
  return createTestHost({ createFrameSource });
}

export function createHostWithoutWindow() {
  return createTestHost({
    createFlowControl: () => ({
      canSendFrame: true,
      bitrateBps: 20_000_000,
      recordSentFrame() {},
      recordAck() {},
    }),
  });
}

export function createHostThatIgnoresTags() {
  function decryptAesGcm(key, nonce, associatedData, ciphertext) {
    try {
      return nodeCrypto.decryptAesGcm(key, nonce, associatedData, ciphertext);
    } catch {
      return dropMessage(ciphertext);
    }
  }
  return createTestHost({ crypto: { ...nodeCrypto, decryptAesGcm } });
}

/** Returns a simulated Mac that reads every tablet's preamble as version 1 and so answers it. */
export function createHostThatIgnoresVersions() {
  const host = createTestHost();
  const { acceptConnection } = host;
  host.acceptConnection = (stream) => {
    let isFirstChunk = true;
    const rewriteChunk = (chunk) => {
      if (isFirstChunk) chunk.set(encodePreamble(1));
      isFirstChunk = false;
    };
    stream.on('data', rewriteChunk);
    acceptConnection(stream);
  };
  return host;
}

/** After the first pairing, gives each connection to a new simulated Mac with the same keys. */
export function createIsolatingHost() {
  const privateKey = nodeCrypto.createRandomBytes(32);
  const firstHost = createTestHost({ privateKey });
  return {
    approvePairing: firstHost.approvePairing,
    acceptConnection(stream) {
      const [tabletKey] = firstHost.trustedTabletKeys;
      const host = tabletKey ? createTestHost({ privateKey }) : firstHost;
      if (tabletKey) host.trustTablet(tabletKey);
      host.acceptConnection(stream);
    },
  };
}
