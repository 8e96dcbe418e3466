import type { Endpoint } from '@/domain/protocol/byteStream';
import { createHostLinkFactory } from '@/domain/protocol/hostLink';
import type { StreamConfig, VideoFrame } from '@/domain/video/types';

import { dialNodeStream } from '../../../dev/network/nodeStream';
import { nodeCrypto } from '../../../dev/nodeCrypto';
import { createTabletProfile } from '../../support/protocolFixtures';

import type { CleanupScope } from './managedProcess';

const DISPLAY = { widthPx: 1280, heightPx: 800, densityDpi: 160, refreshRateHz: 60 };

/** Connects the app's `HostLink` over TCP, and records and acknowledges what it receives. */
export function connectTablet(
  scope: CleanupScope,
  companion: { endpoint: Endpoint; fingerprint: string },
  { profile = createTabletProfile(), isPaired = false } = {},
) {
  const link = createHostLinkFactory(nodeCrypto, dialNodeStream)({ ...profile, display: DISPLAY });
  scope.after(() => link.close());
  const received = {
    pairingCode: null as string | null,
    config: null as StreamConfig | null,
    frames: [] as VideoFrame[],
  };
  link.on('pairingCode', (pairingCode) => (received.pairingCode = pairingCode));
  link.on('streamConfig', (config) => (received.config = config));
  link.on('videoFrame', (frame) => {
    received.frames.push(frame);
    link.acknowledgeFrame(frame, 'decoded');
  });
  const result = link.connect({
    endpoints: [companion.endpoint],
    expectedFingerprint: companion.fingerprint,
    isPaired: () => isPaired,
  });
  return { link, received, result };
}
