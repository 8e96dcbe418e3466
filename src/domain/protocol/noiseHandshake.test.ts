import { readFileSync } from 'node:fs';
import { TextDecoder as NodeTextDecoder } from 'node:util';

import createNoiseLibrary from 'noise-c.wasm';

import { nodeCrypto } from '../../../dev/nodeCrypto';
import { catchFailure } from '../../../tests/support/protocolFixtures';

import { EMPTY_BYTES } from './bytes';
import { generateKeyPair, NoiseHandshake } from './noiseHandshake';
import { encodePreamble } from './records';

const PROLOGUE = encodePreamble(1);
const PAYLOAD = Uint8Array.of(1, 2, 3);

function createPeer({ crypto = nodeCrypto, prologue = PROLOGUE, keyPair } = {}) {
  const staticKeyPair = keyPair ?? generateKeyPair(crypto);
  return { ...staticKeyPair, handshake: new NoiseHandshake(crypto, staticKeyPair, prologue) };
}

function exchangeMessage1(initiator = createPeer(), responder = createPeer()) {
  responder.handshake.readMessage1(initiator.handshake.writeMessage1());
  return { initiator, message2: responder.handshake.writeMessage2(PAYLOAD) };
}

describe('against noise-c', () => {
  let noise;

  beforeAll(async () => {
    const wasmBinary = readFileSync(require.resolve('noise-c.wasm/src/noise-c.wasm'));
    // The loader takes React Native's `window` for a browser, and needs a UTF-16 decoder.
    const { document, TextDecoder } = globalThis;
    Object.assign(globalThis, { document: {}, TextDecoder: NodeTextDecoder });
    noise = await new Promise((resolve) => createNoiseLibrary({ wasmBinary }, resolve));
    Object.assign(globalThis, { document, TextDecoder });
  });

  function createReferencePeer(role) {
    const keyPair = generateKeyPair(nodeCrypto);
    const state = noise.HandshakeState('Noise_XX_25519_AESGCM_SHA256', noise.constants[role]);
    state.Initialize(PROLOGUE, keyPair.privateKey);
    return { ...keyPair, state };
  }

  function expectSameSession(session, referenceState) {
    expect(session.handshakeHash).toEqual(referenceState.GetHandshakeHash());
    const [sender, receiver] = referenceState.Split();
    // 300 messages carry the nonce into its second byte.
    for (let index = 0; index < 300; index++) {
      const ciphertext = session.sendCipher.encrypt(PAYLOAD);
      expect(receiver.DecryptWithAd(EMPTY_BYTES, ciphertext)).toEqual(PAYLOAD);
      const reply = sender.EncryptWithAd(EMPTY_BYTES, PAYLOAD);
      expect(session.receiveCipher.decrypt(reply)).toEqual(PAYLOAD);
    }
  }

  test('interoperates as the initiator', () => {
    const { handshake, publicKey } = createPeer();
    const reference = createReferencePeer('NOISE_ROLE_RESPONDER');

    reference.state.ReadMessage(handshake.writeMessage1());
    const message2 = handshake.readMessage2(reference.state.WriteMessage(PAYLOAD));
    const { message, session } = handshake.writeMessage3(PAYLOAD);

    expect(message2).toEqual({ publicKey: reference.publicKey, payload: PAYLOAD });
    expect(reference.state.ReadMessage(message, true)).toEqual(PAYLOAD);
    expect(reference.state.GetRemotePublicKey()).toEqual(publicKey);
    expectSameSession(session, reference.state);
  });

  test('interoperates as the responder', () => {
    const { handshake, publicKey } = createPeer();
    const reference = createReferencePeer('NOISE_ROLE_INITIATOR');

    handshake.readMessage1(reference.state.WriteMessage());
    const payload2 = reference.state.ReadMessage(handshake.writeMessage2(PAYLOAD), true);
    const message3 = handshake.readMessage3(reference.state.WriteMessage(PAYLOAD));

    expect(payload2).toEqual(PAYLOAD);
    expect(message3).toMatchObject({ publicKey: reference.publicKey, payload: PAYLOAD });
    expect(reference.state.GetRemotePublicKey()).toEqual(publicKey);
    expectSameSession(message3.session, reference.state);
  });
});

function readMessage2Failure({ initiator, message2 }, rewrite = (message) => message) {
  return catchFailure(() => initiator.handshake.readMessage2(rewrite(message2)));
}

test('refuses message 2 with a bit flipped in any byte', () => {
  const { length } = exchangeMessage1().message2;
  for (let offset = 0; offset < length; offset++) {
    const flipBit = (message) => message.map((byte, index) => byte ^ Number(index === offset));

    expect(readMessage2Failure(exchangeMessage1(), flipBit)?.code).toBe('protocolViolation');
  }
});

test.each([0, 31, 32, 79, 95, 98])('refuses message 2 truncated to %i bytes', (byteCount) => {
  const failure = readMessage2Failure(exchangeMessage1(), (bytes) => bytes.slice(0, byteCount));

  expect(failure?.code).toBe('protocolViolation');
});

test('refuses a responder that saw another preamble', () => {
  const exchange = exchangeMessage1(createPeer(), createPeer({ prologue: encodePreamble(2) }));

  expect(readMessage2Failure(exchange)?.code).toBe('protocolViolation');
});

test('refuses a responder that presents a public key without its private key', () => {
  const keyPair = { ...generateKeyPair(nodeCrypto), publicKey: createPeer().publicKey };

  const exchange = exchangeMessage1(createPeer(), createPeer({ keyPair }));

  expect(readMessage2Failure(exchange)?.code).toBe('protocolViolation');
});

test('refuses an all-zero ephemeral key', () => {
  const failure = readMessage2Failure(exchangeMessage1(), (message) => message.fill(0, 0, 32));

  expect(failure?.detail).toContain('X25519');
});

test('refuses an all-zero static key', () => {
  const keyPair = { ...generateKeyPair(nodeCrypto), publicKey: new Uint8Array(32) };

  const exchange = exchangeMessage1(createPeer(), createPeer({ keyPair }));

  expect(readMessage2Failure(exchange)?.detail).toContain('X25519');
});

test('refuses an all-zero secret from a library that returns it without an error', () => {
  const crypto = { ...nodeCrypto, computeSharedSecret: () => new Uint8Array(32) };

  expect(readMessage2Failure(exchangeMessage1(createPeer({ crypto })))?.detail).toContain(
    'all-zero',
  );
});
