import { hex } from '@scure/base';
import { z } from 'zod';

import { QUALITIES } from '../storage/preferences';

import { PROTOCOL_VERSION } from './constants';
import { decodeJson, encodeJson, hexKeySchema } from './json';
import type { TabletProfile } from './types';

const hostInfoSchema = z.object({ hostName: z.string() });

const helloSchema = z.object({
  deviceId: z.string(),
  publicKey: hexKeySchema,
  deviceName: z.string(),
  protocolVersion: z.int(),
  isPairingRequested: z.boolean(),
  display: z.object({
    widthPx: z.number().positive(),
    heightPx: z.number().positive(),
    densityDpi: z.number().positive(),
    refreshRateHz: z.number().positive(),
  }),
  decoders: z.array(
    z.object({
      codec: z.string(),
      maxWidthPx: z.number().positive(),
      maxHeightPx: z.number().positive(),
      maxPixelsPerSecond: z.number().positive(),
    }),
  ),
  quality: z.enum(QUALITIES),
});

/** The payload of handshake message 2. */
type HostInfo = z.infer<typeof hostInfoSchema>;

/** The payload of handshake message 3. */
export type Hello = z.infer<typeof helloSchema>;

export function decodeHostInfo(payload: Uint8Array): HostInfo {
  return decodeJson(payload, hostInfoSchema, 'hostInfo');
}

export function encodeHello(tablet: TabletProfile, isPairingRequested: boolean): Uint8Array {
  const { widthPx, heightPx, densityDpi, refreshRateHz } = tablet.display;
  return encodeJson({
    deviceId: tablet.deviceId,
    publicKey: hex.encode(tablet.keyPair.publicKey),
    deviceName: tablet.deviceName,
    protocolVersion: PROTOCOL_VERSION,
    isPairingRequested,
    display: { widthPx, heightPx, densityDpi, refreshRateHz },
    decoders: tablet.decoders,
    quality: tablet.quality,
  } satisfies Hello);
}

export function decodeHello(payload: Uint8Array): Hello {
  return decodeJson(payload, helloSchema, 'hello');
}
