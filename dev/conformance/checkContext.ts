import { HANDSHAKE_TIMEOUT_MS } from '@/domain/protocol/constants';
import type { ControlBody, ControlMessage } from '@/domain/protocol/controlMessages';
import { decodeMessage } from '@/domain/protocol/messages';
import { MESSAGE_TYPE_BYTES } from '@/domain/protocol/messageTypes';
import { generateKeyPair } from '@/domain/protocol/noiseHandshake';
import type { TabletProfile } from '@/domain/protocol/types';
import type { DecoderCapability } from '@/domain/video/types';

import { type CompanionTarget, Probe, type ProbeOptions } from './probe';
import { sleepFor } from './timers';

export const REPLY_TIMEOUT_MS = HANDSHAKE_TIMEOUT_MS;
export const RECORDING_MS = 3000;
/** A type that no protocol version assigns. */
export const UNKNOWN_MESSAGE = Uint8Array.of(0xff, 0x00);
/** Lets the companion see one connection close before the next one opens. */
const CLOSE_DELAY_MS = 100;

/** Far below the display's size and rate, so that a companion has to respect it. */
export const DECODER_LIMITS: DecoderCapability = {
  codec: 'h264',
  maxWidthPx: 1920,
  maxHeightPx: 1200,
  maxPixelsPerSecond: 1280 * 800 * 60,
};

/** Thrown by a rule that this run gave no chance to observe. */
export class NotObservedError extends Error {}

export interface Rule {
  id: string;
  description: string;
  /** The later rules are skipped if this one fails. */
  isPrerequisite?: boolean;
  /** Throws if the companion breaks the rule. */
  check(context: CheckContext): Promise<void>;
}

export function getMessageBodies<Type extends ControlMessage['type']>(
  probe: Probe,
  type: Type,
): ControlBody<Type>[] {
  return probe.plaintexts
    .filter((plaintext) => plaintext[0] === MESSAGE_TYPE_BYTES[type])
    .map((plaintext) => (decodeMessage(plaintext) as ControlMessage).body as ControlBody<Type>);
}

/** What the rules of one run share: a throwaway tablet identity and the open connections. */
export class CheckContext {
  /** The companion's, once the first handshake has shown it. */
  fingerprint: string | null = null;
  private readonly tablet: TabletProfile;
  private probes: Probe[] = [];
  private recording: Promise<Probe> | null = null;

  constructor(
    private readonly target: CompanionTarget,
    readonly onPairingCode: (pairingCode: string) => void,
  ) {
    this.tablet = this.createTablet();
  }

  createTablet(): TabletProfile {
    return {
      keyPair: generateKeyPair(this.target.crypto),
      deviceId: this.target.crypto.createUuid(),
      deviceName: 'Conformance check',
      display: { widthPx: 2560, heightPx: 1600, densityDpi: 320, refreshRateHz: 60 },
      decoders: [DECODER_LIMITS],
      quality: 'balanced',
    };
  }

  openProbe(options: Partial<ProbeOptions> = {}): Probe {
    const probe = new Probe(this.target, {
      tablet: this.tablet,
      expectedFingerprint: this.fingerprint,
      isPairingRequested: false,
      ...options,
    });
    this.probes.push(probe);
    return probe;
  }

  /** Opens a paired connection and waits for its first frame. */
  async openStream(): Promise<Probe> {
    const probe = this.openProbe();
    await probe.expectEvent(() => probe.frames.length > 0, REPLY_TIMEOUT_MS, 'no frame');
    return probe;
  }

  /** Returns 3 s of an undisturbed stream. It is recorded once, for all rules that read it. */
  getRecording(): Promise<Probe> {
    this.recording ??= this.recordStream();
    return this.recording;
  }

  async closeProbes(): Promise<void> {
    // `suspended` keeps the virtual display, so the Mac's screens do not rearrange for each rule.
    for (const probe of this.probes) probe.link.close('suspended');
    this.probes = [];
    await sleepFor(CLOSE_DELAY_MS);
  }

  private async recordStream(): Promise<Probe> {
    const probe = await this.openStream();
    await sleepFor(RECORDING_MS);
    probe.assertOpen();
    return probe;
  }
}
