import { hex } from '@scure/base';

import { APPROVAL_TIMEOUT_MS, HANDSHAKE_TIMEOUT_MS, KEY_BYTE_COUNT } from './constants';
import type { CryptoPrimitives } from './cryptoPrimitives';
import { createViolation, LinkError } from './linkError';
import type { Message } from './messages';
import { computeCommitment, computePairingCode } from './pairingCode';
import type { LinkFailure } from './types';

interface AdmissionOptions {
  crypto: CryptoPrimitives;
  handshakeHash: Uint8Array;
  isPairingRequested: boolean;
  /** The host has committed, and `tabletNonce` (hex) must be sent to it. */
  onCommitment(tabletNonce: string): void;
  onPairingCode(pairingCode: string): void;
  onAccepted(): void;
  onTimeout(failure: LinkFailure): void;
}

type Step =
  | { name: 'awaitingAnswer' }
  | { name: 'awaitingReveal'; commitment: string; tabletNonce: Uint8Array }
  | { name: 'awaitingApproval' };

/** The tablet's side of the exchange from `hello` to `sessionAccepted`, with or without pairing. */
export class Admission {
  private step: Step = { name: 'awaitingAnswer' };
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: AdmissionOptions) {
    this.armTimer(HANDSHAKE_TIMEOUT_MS, 'unreachable', 'answer to hello');
  }

  /** Throws a `LinkError` if the host declines or `message` is illegal at this step. */
  receiveMessage(message: Message): void {
    const { step } = this;
    const canAccept =
      step.name === 'awaitingApproval' ||
      (step.name === 'awaitingAnswer' && !this.options.isPairingRequested);

    if (message.type === 'pairingDeclined') {
      throw new LinkError('declined', 'the host sent pairingDeclined');
    } else if (message.type === 'sessionAccepted' && canAccept) {
      this.stop();
      this.options.onAccepted();
    } else if (message.type === 'pairingCommitment' && step.name === 'awaitingAnswer') {
      this.receiveCommitment(message.body.commitment);
    } else if (message.type === 'pairingReveal' && step.name === 'awaitingReveal') {
      this.receiveReveal(hex.decode(message.body.nonce), step.commitment, step.tabletNonce);
    } else {
      throw createViolation(`${message.type} is illegal in state ${step.name}`);
    }
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private receiveCommitment(commitment: string): void {
    const tabletNonce = this.options.crypto.createRandomBytes(KEY_BYTE_COUNT);
    this.step = { name: 'awaitingReveal', commitment, tabletNonce };
    this.armTimer(HANDSHAKE_TIMEOUT_MS, 'unreachable', 'pairingReveal');
    this.options.onCommitment(hex.encode(tabletNonce));
  }

  private receiveReveal(hostNonce: Uint8Array, commitment: string, tabletNonce: Uint8Array): void {
    const { crypto, handshakeHash } = this.options;
    if (computeCommitment(crypto, handshakeHash, hostNonce) !== commitment) {
      throw createViolation('the nonce of pairingReveal does not match pairingCommitment');
    }
    this.step = { name: 'awaitingApproval' };
    this.armTimer(APPROVAL_TIMEOUT_MS, 'approvalTimeout', 'approval');
    this.options.onPairingCode(
      computePairingCode(crypto, handshakeHash, { tabletNonce, hostNonce }),
    );
  }

  private armTimer(timeoutMs: number, code: LinkFailure['code'], expectedReply: string): void {
    this.stop();
    const detail = `no ${expectedReply} within ${timeoutMs} ms`;
    this.timer = setTimeout(() => this.options.onTimeout({ code, detail }), timeoutMs);
  }
}
