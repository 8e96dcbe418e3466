import { hex } from '@scure/base';

import type { ByteStream } from '@/domain/protocol/byteStream';
import { type ControlMessage, encodeControlMessage } from '@/domain/protocol/controlMessages';
import { decodeMessage, type Message } from '@/domain/protocol/messages';
import { generateKeyPair } from '@/domain/protocol/noiseHandshake';
import { computeCommitment } from '@/domain/protocol/pairingCode';
import { encodeRecord } from '@/domain/protocol/records';
import { encodeFrame } from '@/domain/protocol/videoMessages';
import type { VideoFrame } from '@/domain/video/types';

import { answerHandshake, type AuthenticatedTablet } from '../../dev/host/responderHandshake';
import { nodeCrypto } from '../../dev/nodeCrypto';

import { advanceTimers } from './advanceTimers';
import { connectLink } from './protocolFixtures';

export const TEST_CONFIG = { codec: 'h264', widthPx: 2560, heightPx: 1600, fps: 60 } as const;

export function createFrame(frameId: number, overrides: Partial<VideoFrame> = {}): VideoFrame {
  const captureTimeUs = Math.round(performance.now() * 1000);
  return { frameId, captureTimeUs, isKeyFrame: false, data: Uint8Array.of(1, 2, 3), ...overrides };
}

/** Completes the handshake, then sends only what the test tells it to. */
export class ScriptedHost {
  readonly receivedMessages: Message[] = [];
  stream!: ByteStream;
  tablet!: AuthenticatedTablet;
  isClosed = false;

  constructor(private readonly hostName = 'Scripted Mac') {}

  acceptConnection(stream: ByteStream) {
    this.stream = stream;
    answerHandshake(stream, {
      crypto: nodeCrypto,
      keyPair: generateKeyPair(nodeCrypto),
      hostName: this.hostName,
      protocolVersion: 1,
      onClosed: () => (this.isClosed = true),
      onAuthenticated: (tablet) => {
        this.tablet = tablet;
        tablet.records.setHandler({
          onRecord: (body) =>
            this.receivedMessages.push(decodeMessage(tablet.session.receiveCipher.decrypt(body))!),
          onFailure: () => (this.isClosed = true),
        });
      },
    });
  }

  getMessages(type: Message['type']) {
    return this.receivedMessages.filter((message) => message.type === type);
  }

  getAcks() {
    return this.getMessages('frameAck').map(({ frameId, outcome }) => `${frameId} ${outcome}`);
  }

  createRecord(plaintext: Uint8Array) {
    return encodeRecord(this.tablet.session.sendCipher.encrypt(plaintext));
  }

  async sendBytes(...chunks: Uint8Array[]) {
    for (const chunk of chunks) this.stream.write(chunk);
    await advanceTimers();
  }

  sendPlaintext(...plaintexts: Uint8Array[]) {
    return this.sendBytes(...plaintexts.map((plaintext) => this.createRecord(plaintext)));
  }

  sendControl(type: ControlMessage['type'], body: object = {}) {
    return this.sendPlaintext(encodeControlMessage({ type, body } as ControlMessage));
  }

  sendFrame(frameId: number, overrides: Partial<VideoFrame> = {}) {
    return this.sendPlaintext(...encodeFrame(createFrame(frameId, overrides)));
  }

  sendCommitment(hostNonce: Uint8Array) {
    const commitment = computeCommitment(nodeCrypto, this.tablet.session.handshakeHash, hostNonce);
    return this.sendControl('pairingCommitment', { commitment });
  }

  sendReveal(hostNonce: Uint8Array) {
    return this.sendControl('pairingReveal', { nonce: hex.encode(hostNonce) });
  }
}

/** Returns a link whose `hello` the scripted host has not answered yet. */
export async function connectScripted(options?: Parameters<typeof connectLink>[1]) {
  const host = new ScriptedHost();
  return Object.assign(await connectLink(host, options), { host });
}

/** Returns an accepted link that has received `TEST_CONFIG`. */
export async function startScriptedStream(options?: Parameters<typeof connectLink>[1]) {
  const connection = await connectScripted(options);
  await connection.host.sendControl('sessionAccepted');
  await connection.host.sendControl('streamConfig', TEST_CONFIG);
  return connection;
}
