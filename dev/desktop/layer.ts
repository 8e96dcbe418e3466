import type { Rect } from '@/domain/input/pictureMapping';

import { type Point, REFERENCE_SIZE } from './layout';

/** The part of the 2D canvas API that the browser and @napi-rs/canvas have in common. */
export type SceneContext = Pick<
  CanvasRenderingContext2D,
  | 'arc'
  | 'beginPath'
  | 'bezierCurveTo'
  | 'clip'
  | 'closePath'
  | 'createLinearGradient'
  | 'fillRect'
  | 'fillText'
  | 'font'
  | 'lineCap'
  | 'lineJoin'
  | 'lineTo'
  | 'lineWidth'
  | 'moveTo'
  | 'rect'
  | 'restore'
  | 'roundRect'
  | 'save'
  | 'scale'
  | 'shadowBlur'
  | 'shadowColor'
  | 'shadowOffsetY'
  | 'textAlign'
  | 'textBaseline'
  | 'translate'
> & {
  fillStyle: unknown;
  strokeStyle: unknown;
  fill(): void;
  stroke(): void;
  drawImage(canvas: object, x: number, y: number, width: number, height: number): void;
};

export interface SceneCanvas {
  getContext(contextId: '2d'): SceneContext | null;
}

export type CreateCanvas<Canvas> = (widthPx: number, heightPx: number) => Canvas;

/** A desktop-sized canvas whose context draws in scene units. */
export interface Layer<Canvas = SceneCanvas> {
  canvas: Canvas;
  context: SceneContext;
  width: number;
  height: number;
  pixelsPerUnit: number;
}

export function createLayer<Canvas extends SceneCanvas>(
  createCanvas: CreateCanvas<Canvas>,
  widthPx: number,
  heightPx: number,
): Layer<Canvas> {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`A ${widthPx} × ${heightPx} canvas has no 2D context`);
  const pixelsPerUnit = Math.min(widthPx / REFERENCE_SIZE.width, heightPx / REFERENCE_SIZE.height);
  context.scale(pixelsPerUnit, pixelsPerUnit);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.textBaseline = 'middle';
  const [width, height] = [widthPx / pixelsPerUnit, heightPx / pixelsPerUnit];
  return { canvas, context, width, height, pixelsPerUnit };
}

/** Converts a normalized point to scene units. */
export function projectPoint(layer: Layer, { x, y }: Point): Point {
  return { x: x * layer.width, y: y * layer.height };
}

/** Converts a normalized rectangle to scene units. */
export function projectRect(layer: Layer, rect: Rect): Rect {
  const { width, height } = layer;
  return { ...projectPoint(layer, rect), width: rect.width * width, height: rect.height * height };
}
