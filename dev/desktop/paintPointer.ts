import type { DesktopState } from './desktopModel';
import { type Layer, type SceneContext, projectPoint } from './layer';
import { containsPoint, desktopLayout } from './layout';
import { palette } from './palette';

const ARROW_OUTLINE = [
  [0, 19],
  [5, 15],
  [8, 22],
  [11.5, 20.5],
  [8.5, 13.5],
  [14.5, 13.5],
] as const;
const PEN_RING_RADIUS = 6;
const ERASER_RING_RADIUS = 22;
const TILT_LINE_LENGTH_PER_DEG = 0.4;

/** Paints a brush ring for a pen over the paper, and an arrow otherwise. */
export function paintPointer(layer: Layer, { pointer, press }: DesktopState): void {
  if (!pointer) return;
  const { context } = layer;
  const { x, y } = projectPoint(layer, pointer);
  const isOverPaper = containsPoint(desktopLayout.sketchPaper, pointer);

  context.save();
  context.translate(x, y);
  context.lineWidth = 1.5;
  context.beginPath();
  if (pointer.tool === 'finger' || !isOverPaper) {
    paintArrow(context);
  } else if (pointer.tool === 'eraser' || !press) {
    const radius = pointer.tool === 'eraser' ? ERASER_RING_RADIUS : PEN_RING_RADIUS;
    context.arc(0, 0, radius, 0, 2 * Math.PI);
    context.moveTo(0, 0);
    context.lineTo(
      pointer.tiltX * TILT_LINE_LENGTH_PER_DEG,
      pointer.tiltY * TILT_LINE_LENGTH_PER_DEG,
    );
    context.strokeStyle = palette.secondaryText;
    context.stroke();
  }
  context.restore();
}

function paintArrow(context: SceneContext): void {
  context.moveTo(0, 0);
  for (const [x, y] of ARROW_OUTLINE) context.lineTo(x, y);
  context.closePath();
  context.fillStyle = palette.text;
  context.fill();
  context.strokeStyle = '#ffffff';
  context.stroke();
}
