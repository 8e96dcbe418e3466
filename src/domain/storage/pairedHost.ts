import { z } from 'zod';

const transportSchema = z.enum(['wifi', 'hotspot', 'usb']);

export type Transport = z.infer<typeof transportSchema>;

/** Epoch milliseconds, within the range that `Date` can format. */
const timeSchema = z.number().refine((epochMs) => !Number.isNaN(new Date(epochMs).getTime()));

export const pairedHostSchema = z.object({
  /** The fingerprint of `hostPublicKey`. */
  id: z.string().regex(/^[0-9a-f]{64}$/),
  displayName: z.string().min(1),
  hostName: z.string(),
  hostPublicKey: z.base64(),
  pairedAt: timeSchema,
  lastConnectedAt: timeSchema.nullable(),
  autoConnect: z.boolean(),
  lastTransport: transportSchema,
});

export type PairedHost = z.infer<typeof pairedHostSchema>;
