import type { InputEvent } from './inputEvent';
import { isInsideRect, type Rect, type Size } from './pictureMapping';
import type { StrokePoint } from './strokeOutline';

const MIN_WIDTH_DP = 1;
const MAX_WIDTH_DP = 16;
const MIN_POINT_SPACING_DP = 1.5;
const ERASER_RADIUS_DP = 12;

/** An `Svg` repaints a bitmap of its whole size, so ink is split into small ones that never change. */
const MAX_CHUNK_SIDE_DP = 96;
const MAX_CHUNK_POINT_COUNT = 64;

/** Beyond this the oldest ink disappears, which bounds memory and the number of views. */
export const MAX_CHUNK_COUNT = 160;

/** A short run of one stroke, in dp. Immutable: a chunk that grows is replaced. */
export interface StrokeChunk {
  id: number;
  strokeId: number;
  points: readonly StrokePoint[];
  /** Contains the ink, in whole dp. */
  bounds: Rect;
}

function computeBounds(points: readonly StrokePoint[]): Rect {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.floor(Math.min(...xValues) - MAX_WIDTH_DP / 2);
  const y = Math.floor(Math.min(...yValues) - MAX_WIDTH_DP / 2);
  const right = Math.ceil(Math.max(...xValues) + MAX_WIDTH_DP / 2);
  const bottom = Math.ceil(Math.max(...yValues) + MAX_WIDTH_DP / 2);
  return { x, y, width: right - x, height: bottom - y };
}

function isFull({ points, bounds }: StrokeChunk): boolean {
  return (
    points.length >= MAX_CHUNK_POINT_COUNT ||
    Math.max(bounds.width, bounds.height) >= MAX_CHUNK_SIDE_DP
  );
}

function isWithin(first: StrokePoint, second: StrokePoint, distanceDp: number): boolean {
  return Math.abs(first.x - second.x) < distanceDp && Math.abs(first.y - second.y) < distanceDp;
}

/** The ink on the test canvas. One pointer draws at a time; the eraser removes whole strokes. */
export class TestDrawing {
  /** Oldest first. Replaced on every change. */
  chunks: readonly StrokeChunk[] = [];
  private stroke: { id: number; begin: InputEvent } | null = null;
  private nextId = 0;

  addEvent(event: InputEvent, canvasSizeDp: Size): void {
    const { type, phase, pointerId } = event;
    if (type !== 'pen' && type !== 'touch') return;
    if (phase === 'begin') this.stroke = { id: this.nextId++, begin: event };
    const { stroke } = this;
    if (stroke?.begin.type !== type || stroke.begin.pointerId !== pointerId) return;

    const point = {
      x: event.x * canvasSizeDp.width,
      y: event.y * canvasSizeDp.height,
      width: MIN_WIDTH_DP + event.pressure * (MAX_WIDTH_DP - MIN_WIDTH_DP),
    };
    if (phase === 'cancel') this.removeStroke(stroke.id);
    if (phase !== 'begin' && phase !== 'move') this.stroke = null;
    else if (event.toolType === 'eraser') this.eraseAt(point);
    else this.addPoint(stroke.id, point);
  }

  clear(): void {
    this.chunks = [];
  }

  private addPoint(strokeId: number, point: StrokePoint): void {
    const lastChunk = this.chunks[this.chunks.length - 1];
    const lastPoint = lastChunk?.points[lastChunk.points.length - 1];
    if (lastChunk?.strokeId !== strokeId || !lastPoint) return this.addChunk(strokeId, [point]);

    const isRedundant =
      isWithin(lastPoint, point, MIN_POINT_SPACING_DP) && point.width < lastPoint.width + 1;
    if (isRedundant) return;
    if (isFull(lastChunk)) return this.addChunk(strokeId, [lastPoint, point]);

    const points = [...lastChunk.points, point];
    const grownChunk = { ...lastChunk, points, bounds: computeBounds(points) };
    this.chunks = [...this.chunks.slice(0, -1), grownChunk];
  }

  private addChunk(strokeId: number, points: StrokePoint[]): void {
    const chunk = { id: this.nextId++, strokeId, points, bounds: computeBounds(points) };
    this.chunks = [...this.chunks, chunk].slice(-MAX_CHUNK_COUNT);
  }

  private eraseAt(eraser: StrokePoint): void {
    const touchedChunk = this.chunks.find(
      ({ bounds, points }) =>
        isInsideRect(eraser.x, eraser.y, bounds) &&
        points.some((point) => isWithin(point, eraser, ERASER_RADIUS_DP)),
    );
    if (touchedChunk) this.removeStroke(touchedChunk.strokeId);
  }

  private removeStroke(strokeId: number): void {
    this.chunks = this.chunks.filter((chunk) => chunk.strokeId !== strokeId);
  }
}
