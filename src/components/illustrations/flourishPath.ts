import { buildStrokeOutline } from '@/domain/input/strokeOutline';

export const FLOURISH_WIDTH = 400;
export const FLOURISH_HEIGHT = 120;

const POINT_COUNT = 240;
const LOOP_COUNT = 3;

/** A looping pen stroke that swells on each downstroke and tapers at both ends. */
export const FLOURISH_PATH = buildStrokeOutline(
  Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const progress = index / POINT_COUNT;
    const angle = progress * LOOP_COUNT * 2 * Math.PI;
    const envelope = Math.sin(progress * Math.PI) ** 0.8;
    return {
      x: 12 + progress * (FLOURISH_WIDTH - 24) + 48 * envelope * Math.sin(angle),
      y: FLOURISH_HEIGHT / 2 - 48 * envelope * Math.cos(angle),
      width: 1 + envelope * (6 + 4 * Math.sin(angle)),
    };
  }),
);
