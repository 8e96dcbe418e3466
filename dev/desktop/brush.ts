import type { InputEvent } from '@/domain/input/inputEvent';
import { computeLean } from '@/domain/input/tilt';

import type { Point } from './layout';

const MIN_PEN_WIDTH = 1;
const MAX_PEN_WIDTH = 22;
const FINGER_WIDTH = 8;
const ERASER_WIDTH = 44;
const SHADING_START_DEG = 35;
const SHADING_FULL_DEG = 70;
const MAX_SHADING_WIDENING = 2;

export type SketchTool = 'pen' | 'eraser' | 'finger';

export interface BrushPoint extends Point {
  /** In scene units. */
  width: number;
  /** From 0 (solid ink) to 1 (the pale tone of a pencil laid flat). */
  shading: number;
}

export interface Stroke {
  tool: SketchTool;
  points: BrushPoint[];
}

export function getSketchTool(event: InputEvent): SketchTool {
  return event.type === 'pen' ? event.toolType : 'finger';
}

/** Pressure sets the pen's width. Tilt past a writing angle makes the line broader and paler. */
export function createBrushPoint(event: InputEvent): BrushPoint {
  const { x, y, pressure } = event;
  const tool = getSketchTool(event);
  if (tool !== 'pen') {
    return { x, y, width: tool === 'eraser' ? ERASER_WIDTH : FINGER_WIDTH, shading: 0 };
  }
  const excessTiltDeg = Math.max(0, computeLean(event).angleDeg - SHADING_START_DEG);
  const shading = Math.min(1, excessTiltDeg / (SHADING_FULL_DEG - SHADING_START_DEG));
  const uprightWidth = MIN_PEN_WIDTH + (MAX_PEN_WIDTH - MIN_PEN_WIDTH) * pressure;
  return { x, y, width: uprightWidth * (1 + MAX_SHADING_WIDENING * shading), shading };
}
