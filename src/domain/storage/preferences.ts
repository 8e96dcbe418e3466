import { z } from 'zod';

import type { RecordStorage } from './types';

const PREFERENCES_KEY = 'preferences';

export const PRESSURE_CURVES = ['soft', 'normal', 'firm'] as const;
export const QUALITIES = ['balanced', 'sharp', 'smooth'] as const;

export type PressureCurve = (typeof PRESSURE_CURVES)[number];
export type Quality = (typeof QUALITIES)[number];

/** A missing or invalid field takes its default, so it cannot reset the other fields. */
const preferencesSchema = z.object({
  pressureCurve: z.enum(PRESSURE_CURVES).catch('normal'),
  hoverCursor: z.boolean().catch(true),
  palmRejection: z.boolean().catch(true),
  localStrokePreview: z.boolean().catch(false),
  keepScreenOn: z.boolean().catch(true),
  /** The `autoConnect` value of a newly paired host. */
  autoConnectDefault: z.boolean().catch(true),
  quality: z.enum(QUALITIES).catch('balanced'),
  proHintShown: z.boolean().catch(false),
  displayTipShown: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export async function readPreferences(recordStorage: RecordStorage): Promise<Preferences> {
  return (
    (await recordStorage.readRecord(PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES
  );
}

export function writePreferences(
  recordStorage: RecordStorage,
  preferences: Preferences,
): Promise<void> {
  return recordStorage.writeRecord(PREFERENCES_KEY, preferences);
}
