import assert from 'node:assert/strict';

import { concatBytes } from '@/domain/protocol/bytes';
import {
  APPROVAL_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  PROTOCOL_VERSION,
  STALL_TIMEOUT_MS,
} from '@/domain/protocol/constants';
import { MESSAGE_TYPE_BYTES } from '@/domain/protocol/messageTypes';
import { encodePreamble } from '@/domain/protocol/records';

import { type CheckContext, REPLY_TIMEOUT_MS, type Rule, UNKNOWN_MESSAGE } from './checkContext';
import type { Probe, ProbeOptions } from './probe';
import { waitUntil } from './timers';

const MAX_PAIRING_ATTEMPT_COUNT = 5;

/** Waits for the answer to `hello`. The nonce is withheld, so that the Mac shows no code. */
async function sendHello(context: CheckContext, options: Partial<ProbeOptions>): Promise<Probe> {
  const probe = context.openProbe(options);
  probe.rewriteMessage = (plaintext) =>
    plaintext[0] === MESSAGE_TYPE_BYTES.pairingNonce ? UNKNOWN_MESSAGE : plaintext;
  await waitUntil(
    () => probe.isPairingStarted || probe.isAccepted || probe.failure !== null,
    REPLY_TIMEOUT_MS,
  );
  return probe;
}

function requestPairingAsNewTablet(context: CheckContext): Promise<Probe> {
  return sendHello(context, { tablet: context.createTablet(), isPairingRequested: true });
}

/** These run first: every other rule needs a paired tablet. */
export const admissionRules: Rule[] = [
  {
    id: 'handshake',
    description: 'Answers with its preamble and a valid handshake message 2',
    isPrerequisite: true,
    async check(context) {
      const probe = context.openProbe();
      // Message 3 would start a pairing attempt, and attempts are limited.
      probe.rewriteBytes = (bytes) => {
        probe.rewriteBytes = () => null;
        return bytes;
      };
      const timeoutMs = CONNECT_TIMEOUT_MS + 2 * REPLY_TIMEOUT_MS;
      await probe.expectEvent(() => probe.fingerprint !== null, timeoutMs, 'no message 2');
      context.fingerprint = probe.fingerprint;
    },
  },
  {
    id: 'pairing',
    description: 'Commits, reveals, and answers pings until the approval',
    isPrerequisite: true,
    async check(context) {
      const probe = context.openProbe({ isPairingRequested: true });
      probe.link.on('pairingCode', context.onPairingCode);
      const isSilent = (): boolean => probe.link.silenceMs > STALL_TIMEOUT_MS;
      const timeoutMs = APPROVAL_TIMEOUT_MS + 3 * REPLY_TIMEOUT_MS;
      await probe.expectEvent(() => probe.isAccepted || isSilent(), timeoutMs, 'no approval');
      assert(probe.isAccepted, `no byte for ${STALL_TIMEOUT_MS} ms before the approval`);
    },
  },
  {
    id: 'known-tablet',
    description: 'Accepts a paired tablet without pairing again',
    isPrerequisite: true,
    async check(context) {
      const probe = await sendHello(context, {});
      probe.assertOpen();
      assert(probe.isAccepted, 'hello was not answered with sessionAccepted');
    },
  },
];

/** These run last: they use up the companion's pairing attempts for a minute. */
export const refusalRules: Rule[] = [
  {
    id: 'version-mismatch',
    description: 'Sends no handshake message to a tablet of another version',
    async check(context) {
      const probe = context.openProbe();
      const preamble = encodePreamble(PROTOCOL_VERSION + 1000);
      probe.rewriteBytes = (bytes) => concatBytes(preamble, bytes.subarray(preamble.length));
      await probe.expectClosed(STALL_TIMEOUT_MS);
      assert.equal(probe.failure?.code, 'unreachable', 'the companion sent a handshake message');
    },
  },
  {
    id: 'unknown-tablet',
    description: 'Starts pairing with an unknown tablet that claims to be paired',
    async check(context) {
      const probe = await sendHello(context, { tablet: context.createTablet() });
      probe.assertOpen();
      assert(probe.isPairingStarted, 'hello was not answered with pairingCommitment');
    },
  },
  {
    id: 'pairing-request',
    description: 'Starts pairing with a paired tablet that asks for it',
    async check(context) {
      const probe = await sendHello(context, { isPairingRequested: true });
      probe.assertOpen();
      assert(probe.isPairingStarted, 'hello was not answered with pairingCommitment');
    },
  },
  {
    id: 'one-pairing',
    description: 'Answers hostBusy while another tablet is pairing',
    async check(context) {
      (await requestPairingAsNewTablet(context)).assertOpen();
      const { failure } = await requestPairingAsNewTablet(context);
      assert.equal(failure?.code, 'hostBusy', 'a second pairing was not refused with hostBusy');
    },
  },
  {
    id: 'pairing-rate',
    description: 'Answers hostBusy after 5 pairing attempts in a minute',
    async check(context) {
      for (let attemptCount = 0; attemptCount <= MAX_PAIRING_ATTEMPT_COUNT; attemptCount++) {
        const { failure } = await requestPairingAsNewTablet(context);
        if (failure?.code === 'hostBusy') return;
        await context.closeProbes();
      }
      assert.fail(`${MAX_PAIRING_ATTEMPT_COUNT + 1} attempts in a row got no hostBusy`);
    },
  },
];
