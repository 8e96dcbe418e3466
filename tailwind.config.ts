import path from 'node:path';

import type { Config } from 'tailwindcss';

import { colors, GRID_DP, radii } from './src/theme/tokens';

const MAX_SPACING_STEP = 160;

/** Tailwind's spacing is in rem, which NativeWind sizes at 14 dp. This scale is in dp. */
function createSpacingScale(): Record<string, string> {
  const wholeSteps = Array.from({ length: MAX_SPACING_STEP + 1 }, (_, step) => step);
  const steps = [0.5, 1.5, 2.5, 3.5, ...wholeSteps];
  return { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * GRID_DP}px`])) };
}

const radiusEntries = Object.entries(radii).map(([name, radiusDp]) => [name, `${radiusDp}px`]);

export default {
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, black: '#000000', transparent: 'transparent' },
    spacing: createSpacingScale(),
    borderRadius: { ...Object.fromEntries(radiusEntries), full: '9999px' },
  },
} satisfies Config;
