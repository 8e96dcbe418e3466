import { z } from 'zod';

export const PRESSURE_CURVES = ['soft', 'normal', 'firm'] as const;
export const QUALITIES = ['balanced', 'sharp', 'smooth'] as const;

export type PressureCurve = (typeof PRESSURE_CURVES)[number];
export type Quality = (typeof QUALITIES)[number];

/** A missing or invalid field takes its default, so it cannot reset the other fields. */
export const preferencesSchema = z.object({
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
