import type { ColorName } from '@/theme/tokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

/** Each tone is a foreground color on a tint of itself. */
export const TONES: Record<Tone, { color: ColorName; backgroundClassName: string }> = {
  neutral: { color: 'secondary', backgroundClassName: 'bg-control' },
  accent: { color: 'accent', backgroundClassName: 'bg-accent-tint' },
  success: { color: 'success', backgroundClassName: 'bg-success-tint' },
  warning: { color: 'warning', backgroundClassName: 'bg-warning-tint' },
  error: { color: 'error', backgroundClassName: 'bg-error-tint' },
};
