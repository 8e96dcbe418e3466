import type { SketchTool, Stroke } from './brush';
import { desktopLayout, getPointInRect } from './layout';

const POINT_COUNT = 600;

/** `getPoint` maps progress, 0–1, to x and y as fractions of the paper, and a width. */
function traceStroke(
  tool: SketchTool,
  shading: number,
  getPoint: (progress: number) => [number, number, number],
): Stroke {
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const [x, y, width] = getPoint(index / POINT_COUNT);
    return { ...getPointInRect(desktopLayout.sketchPaper, x, y), width, shading };
  });
  return { tool, points };
}

function getTaper(progress: number): number {
  return Math.sin(Math.PI * progress);
}

/** A flourish over a band of shading, underlined. */
export const SAMPLE_STROKES: readonly Stroke[] = [
  traceStroke('pen', 1, (progress) => [
    0.16 + 0.68 * progress,
    0.46 - 0.05 * Math.sin(2 * Math.PI * progress),
    6 + 84 * getTaper(progress),
  ]),
  traceStroke('pen', 0, (progress) => {
    const angle = 8 * Math.PI * progress;
    const amplitude = 0.03 + 0.17 * getTaper(progress);
    return [
      0.12 + 0.76 * progress + 0.5 * amplitude * Math.sin(angle),
      0.45 + amplitude * Math.cos(angle),
      1.5 + 15 * getTaper(progress) * (0.55 - 0.45 * Math.sin(angle)),
    ];
  }),
  traceStroke('finger', 0, (progress) => [
    0.17 + 0.66 * progress,
    0.8 - 0.055 * getTaper(progress),
    1 + 12 * getTaper(progress),
  ]),
];
