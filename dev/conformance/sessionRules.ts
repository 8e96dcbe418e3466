import assert from 'node:assert/strict';

import {
  PING_INTERVAL_MS,
  SILENCE_TIMEOUT_MS,
  STALL_TIMEOUT_MS,
} from '@/domain/protocol/constants';

import { createPenEvent } from '../penEvent';

import {
  getMessageBodies,
  RECORDING_MS,
  REPLY_TIMEOUT_MS,
  type Rule,
  UNKNOWN_MESSAGE,
} from './checkContext';
import type { Probe } from './probe';
import { sleepFor } from './timers';

/** Allowed for the network and for timers, on top of a time that the protocol fixes. */
const TOLERANCE_MS = 1000;

/** Hovering clicks nothing on the Mac. */
const HOVER_EVENT = createPenEvent({ phase: 'hover', y: 0.5, pressure: 0 });

async function expectStillOpen(probe: Probe): Promise<void> {
  await sleepFor(TOLERANCE_MS);
  probe.assertOpen();
}

/** Sends `plaintext` in place of a `keyFrameRequest`. */
function sendRawMessage(probe: Probe, plaintext: Uint8Array): void {
  const { rewriteMessage } = probe;
  probe.rewriteMessage = () => plaintext;
  probe.link.requestKeyFrame();
  probe.rewriteMessage = rewriteMessage;
}

export const sessionRules: Rule[] = [
  {
    id: 'heartbeat',
    description: 'Answers each ping with a pong',
    async check(context) {
      const pongCount = getMessageBodies(await context.getRecording(), 'pong').length;
      const pingCount = RECORDING_MS / PING_INTERVAL_MS;
      assert(pongCount >= pingCount - 1, `${pingCount} pings got ${pongCount} pongs`);
    },
  },
  {
    id: 'host-status',
    description: 'Reports its permissions in hostStatus',
    async check(context) {
      const statuses = getMessageBodies(await context.getRecording(), 'hostStatus');
      assert(statuses.length > 0, 'no hostStatus followed sessionAccepted');
    },
  },
  {
    id: 'input',
    description: 'Accepts an inputBatch',
    async check(context) {
      const probe = await context.openStream();
      probe.link.send([HOVER_EVENT, { ...HOVER_EVENT, phase: 'exit' }]);
      await expectStillOpen(probe);
    },
  },
  {
    id: 'unknown-message',
    description: 'Ignores a message of an unknown type',
    async check(context) {
      const probe = await context.openStream();
      sendRawMessage(probe, UNKNOWN_MESSAGE);
      await expectStillOpen(probe);
    },
  },
  {
    id: 'failed-tag',
    description: 'Closes the connection after a record with a wrong tag',
    async check(context) {
      const probe = await context.openStream();
      probe.rewriteBytes = (record) => {
        probe.rewriteBytes = (bytes) => bytes;
        return record.map((byte, index) => (index === record.length - 1 ? byte ^ 1 : byte));
      };
      probe.link.requestKeyFrame();
      await probe.expectClosed(TOLERANCE_MS);
    },
  },
  {
    id: 'replacement',
    description: 'Moves the session to a new connection of the same tablet',
    async check(context) {
      const oldProbe = await context.openStream();
      await context.openStream();
      await oldProbe.expectClosed(REPLY_TIMEOUT_MS);
    },
  },
  {
    id: 'stall',
    description: 'Sends a ping after 2 s of silence, and closes the connection after 15 s',
    async check(context) {
      const probe = await context.openStream();
      probe.rewriteBytes = () => null;
      const hasPing = (): boolean => getMessageBodies(probe, 'ping').length > 0;
      await probe.expectEvent(hasPing, STALL_TIMEOUT_MS + TOLERANCE_MS, 'no ping');
      const remainingMs = SILENCE_TIMEOUT_MS - STALL_TIMEOUT_MS;
      await sleepFor(remainingMs - TOLERANCE_MS);
      probe.assertOpen();
      await probe.expectClosed(2 * TOLERANCE_MS);
    },
  },
];
