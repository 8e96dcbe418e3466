import { hex } from '@scure/base';

import {
  APPROVAL_TIMEOUT_MS,
  HANDSHAKE_TIMEOUT_MS,
  KEY_BYTE_COUNT,
} from '@/domain/protocol/constants';
import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';
import { computeCommitment, computePairingCode } from '@/domain/protocol/pairingCode';

import type { TabletConnection } from './tabletConnection';

const MAX_ATTEMPT_COUNT = 5;
const ATTEMPT_WINDOW_MS = 60_000;
/** Longer than the tablet's timeout, so that the tablet is the one to report it. */
const PROMPT_TIMEOUT_MS = APPROVAL_TIMEOUT_MS + HANDSHAKE_TIMEOUT_MS;

/** The host's side of pairing: one attempt at a time, and at most 5 a minute. */
export class PairingPrompt {
  pairingCode: string | null = null;
  private connection: TabletConnection | null = null;
  private attemptTimesMs: number[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly crypto: CryptoPrimitives,
    private readonly onChanged: () => void,
  ) {}

  /** Returns false, and sends nothing, if the host cannot take another attempt now. */
  startPairing(connection: TabletConnection): boolean {
    // The tablet's earlier connection may be dead without this side knowing yet.
    if (this.connection?.hello.publicKey === connection.hello.publicKey) this.connection.close();
    const timeMs = performance.now();
    this.attemptTimesMs = this.attemptTimesMs.filter(
      (attemptTimeMs) => timeMs - attemptTimeMs < ATTEMPT_WINDOW_MS,
    );
    if (this.connection || this.attemptTimesMs.length >= MAX_ATTEMPT_COUNT) return false;
    this.attemptTimesMs.push(timeMs);
    this.connection = connection;
    this.timer = setTimeout(() => connection.close(), PROMPT_TIMEOUT_MS);

    const hostNonce = this.crypto.createRandomBytes(KEY_BYTE_COUNT);
    connection.owner = {
      onMessage: (message) => {
        if (message.type !== 'pairingNonce' || this.pairingCode !== null) return false;
        this.revealNonce(connection, hostNonce, hex.decode(message.body.nonce));
        return true;
      },
      onClosed: () => this.dismissPrompt(),
    };
    const commitment = computeCommitment(this.crypto, connection.handshakeHash, hostNonce);
    connection.channel.sendControl({ type: 'pairingCommitment', body: { commitment } });
    return true;
  }

  /** Dismisses the prompt and returns its connection, or null if no code is shown. */
  takeConnection(): TabletConnection | null {
    const { connection } = this;
    if (!connection || this.pairingCode === null) return null;
    connection.owner = null;
    this.dismissPrompt();
    return connection;
  }

  private revealNonce(
    connection: TabletConnection,
    hostNonce: Uint8Array,
    tabletNonce: Uint8Array,
  ): void {
    connection.channel.sendControl({
      type: 'pairingReveal',
      body: { nonce: hex.encode(hostNonce) },
    });
    const nonces = { tabletNonce, hostNonce };
    this.pairingCode = computePairingCode(this.crypto, connection.handshakeHash, nonces);
    this.onChanged();
  }

  private dismissPrompt(): void {
    clearTimeout(this.timer);
    this.connection = null;
    this.pairingCode = null;
    this.onChanged();
  }
}
