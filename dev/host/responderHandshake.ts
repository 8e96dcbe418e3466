import { hex } from '@scure/base';

import type { ByteStream } from '@/domain/protocol/byteStream';
import { HANDSHAKE_TIMEOUT_MS } from '@/domain/protocol/constants';
import type { CryptoPrimitives, KeyPair } from '@/domain/protocol/cryptoPrimitives';
import { decodeHello, type Hello } from '@/domain/protocol/handshakePayloads';
import { encodeJson } from '@/domain/protocol/json';
import { createViolation, LinkError } from '@/domain/protocol/linkError';
import { NoiseHandshake, type NoiseSession } from '@/domain/protocol/noiseHandshake';
import { encodePreamble } from '@/domain/protocol/records';
import { RecordStream } from '@/domain/protocol/recordStream';

export interface AuthenticatedTablet {
  hello: Hello;
  records: RecordStream;
  session: NoiseSession;
}

interface ResponderOptions {
  crypto: CryptoPrimitives;
  keyPair: KeyPair;
  hostName: string;
  protocolVersion: number;
  /** Must replace the handler of `tablet.records` before it returns. */
  onAuthenticated(tablet: AuthenticatedTablet): void;
  /** The handshake failed, timed out or was aborted, and `stream` is closed. */
  onClosed(): void;
}

/** Runs the host's side of the preamble and handshake. Returns a function that aborts it. */
export function answerHandshake(stream: ByteStream, options: ResponderOptions): () => void {
  const { crypto, keyPair, hostName, protocolVersion } = options;
  const preamble = encodePreamble(protocolVersion);
  // The prologue is the tablet's preamble, which equals this one once the versions match.
  const handshake = new NoiseHandshake(crypto, keyPair, preamble);
  const timer = setTimeout(abortHandshake, HANDSHAKE_TIMEOUT_MS);
  const records = new RecordStream(stream, {
    onPreamble(tabletVersion) {
      if (tabletVersion === protocolVersion) return;
      throw new LinkError('versionMismatch', `the tablet has protocolVersion ${tabletVersion}`);
    },
    onRecord: answerMessage1,
    onFailure: abortHandshake,
  });

  function answerMessage1(message1: Uint8Array): void {
    handshake.readMessage1(message1);
    records.writeRecord(handshake.writeMessage2(encodeJson({ hostName })));
    records.setHandler({ onRecord: readMessage3, onFailure: abortHandshake });
  }

  function readMessage3(message3: Uint8Array): void {
    const { publicKey, payload, session } = handshake.readMessage3(message3);
    const hello = decodeHello(payload);
    if (hello.publicKey !== hex.encode(publicKey)) {
      throw createViolation('hello.publicKey differs from the static key of the handshake');
    }
    clearTimeout(timer);
    options.onAuthenticated({ hello, records, session });
  }

  function abortHandshake(): void {
    clearTimeout(timer);
    records.close();
    options.onClosed();
  }

  stream.write(preamble);
  return abortHandshake;
}
