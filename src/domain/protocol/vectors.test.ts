import { hex } from '@scure/base';

import { nodeCrypto } from '../../../dev/nodeCrypto';
import vectors from '../../../docs/protocol-vectors.json';

import { CipherState } from './cipherState';
import { PROTOCOL_VERSION } from './constants';
import { encodeControlMessage } from './controlMessages';
import { computeFingerprint } from './fingerprint';
import { encodeHello } from './handshakePayloads';
import { encodeInputBatch } from './inputMessages';
import { encodeJson } from './json';
import { decodeMessage } from './messages';
import { NoiseHandshake } from './noiseHandshake';
import { computeCommitment, computePairingCode } from './pairingCode';
import { encodePreamble, encodeRecord } from './records';
import { encodeFrameAck } from './videoMessages';

function getKeyPair(peer) {
  return {
    privateKey: hex.decode(peer.staticPrivateKey),
    publicKey: hex.decode(peer.staticPublicKey),
  };
}

function createHandshake(peer) {
  const crypto = { ...nodeCrypto, createRandomBytes: () => hex.decode(peer.ephemeralPrivateKey) };
  return new NoiseHandshake(crypto, getKeyPair(peer), hex.decode(vectors.preamble));
}

function runHandshake() {
  const tablet = createHandshake(vectors.tablet);
  const host = createHandshake(vectors.host);
  const profile = { ...vectors.hello, keyPair: getKeyPair(vectors.tablet) };

  const message1 = tablet.writeMessage1();
  host.readMessage1(message1);
  const message2 = host.writeMessage2(encodeJson(vectors.hostInfo));
  tablet.readMessage2(message2);
  const { message: message3, session } = tablet.writeMessage3(encodeHello(profile, true));
  const sessions = { tablet: session, host: host.readMessage3(message3).session };
  return { messages: [message1, message2, message3], sessions };
}

function toRecordHex(body) {
  return hex.encode(encodeRecord(body));
}

function encryptMessages(getCipher) {
  const ciphers = { tablet: getCipher('tablet'), host: getCipher('host') };
  return vectors.messages.map(({ sender, plaintext }) =>
    toRecordHex(ciphers[sender].encrypt(hex.decode(plaintext))),
  );
}

function encodeTabletMessage(message) {
  if (message.type === 'inputBatch') return encodeInputBatch(message.events);
  if (message.type === 'frameAck') return encodeFrameAck(message.frameId, message.outcome);
  return encodeControlMessage(message);
}

test('matches the preamble', () => {
  expect(hex.encode(encodePreamble(PROTOCOL_VERSION))).toBe(vectors.preamble);
});

test('matches the fingerprint', () => {
  const { publicKey } = getKeyPair(vectors.host);

  expect(computeFingerprint(nodeCrypto, publicKey)).toBe(vectors.fingerprint);
});

test('matches the handshake records and hash', () => {
  const { messages, sessions } = runHandshake();

  expect(messages.map(toRecordHex)).toEqual(vectors.handshakeRecords);
  expect(hex.encode(sessions.tablet.handshakeHash)).toBe(vectors.handshakeHash);
});

test('matches the commitment and the pairing code', () => {
  const handshakeHash = hex.decode(vectors.handshakeHash);
  const tabletNonce = hex.decode(vectors.tablet.pairingNonce);
  const hostNonce = hex.decode(vectors.host.pairingNonce);

  expect(computeCommitment(nodeCrypto, handshakeHash, hostNonce)).toBe(vectors.commitment);
  expect(computePairingCode(nodeCrypto, handshakeHash, { tabletNonce, hostNonce })).toBe(
    vectors.pairingCode,
  );
});

test.each([
  ['the handshake', (sender) => runHandshake().sessions[sender].sendCipher],
  ['sendKey', (sender) => new CipherState(nodeCrypto, hex.decode(vectors[sender].sendKey))],
])('matches the transport records under the keys from %s', (_name, getCipher) => {
  expect(encryptMessages(getCipher)).toEqual(vectors.messages.map(({ record }) => record));
});

test.each(vectors.messages)('decodes the plaintext of $message.type', ({ message, plaintext }) => {
  const fragment = message.fragment && hex.decode(message.fragment);

  expect(decodeMessage(hex.decode(plaintext))).toEqual({ ...message, fragment });
});

test.each(vectors.messages.filter(({ sender }) => sender === 'tablet'))(
  'encodes the plaintext of $message.type',
  ({ message, plaintext }) => {
    expect(hex.encode(encodeTabletMessage(message))).toBe(plaintext);
  },
);

test('pads a pairing code to six digits', () => {
  const crypto = { ...nodeCrypto, computeSha256: () => hex.decode('000f426a') };
  const bytes = new Uint8Array(32);

  expect(computePairingCode(crypto, bytes, { tabletNonce: bytes, hostNonce: bytes })).toBe(
    '000042',
  );
});
