import type { BrushPoint, SketchTool, Stroke } from './brush';
import { type Layer, projectPoint, projectRect } from './layer';
import { desktopLayout, getPointInRect } from './layout';
import { palette } from './palette';
import { SAMPLE_STROKES } from './sampleStrokes';
import { clipToWindowBody, fillCircle, fillRoundedRect, paintText } from './shapes';

/** Returns a function that brings the paper on `layer` up to date, painting only the new points. */
export function createSketchPainter(layer: Layer): (strokes: readonly Stroke[]) => void {
  const { context } = layer;
  const paper = projectRect(layer, desktopLayout.sketchPaper);
  /** Null until the first call. */
  let paintedStrokes: readonly Stroke[] | null = null;
  let strokeIndex = 0;
  let pointIndex = 0;

  function paintNewPoints(strokes: readonly Stroke[]): void {
    for (const [offset, stroke] of strokes.slice(strokeIndex).entries()) {
      paintStroke(layer, stroke, offset === 0 ? pointIndex : 0);
    }
    strokeIndex = Math.max(0, strokes.length - 1);
    pointIndex = strokes.at(-1)?.points.length ?? 0;
  }

  paintClearButton(layer);
  return (strokes) =>
    clipToWindowBody(context, paper, () => {
      // The sample drawing fills an empty page, like placeholder text.
      const visibleStrokes = strokes.length > 0 ? strokes : SAMPLE_STROKES;
      if (visibleStrokes !== paintedStrokes) {
        fillRoundedRect(context, paper, 0, palette.paper);
        if (strokes.length === 0) paintHint(layer);
        [paintedStrokes, strokeIndex, pointIndex] = [visibleStrokes, 0, 0];
      }
      paintNewPoints(visibleStrokes);
    });
}

function paintClearButton(layer: Layer): void {
  const button = projectRect(layer, desktopLayout.sketchClearButton);
  const style = { size: 13, color: palette.text, align: 'center' } as const;
  fillRoundedRect(layer.context, button, 7, palette.paper);
  paintText(layer.context, 'Clear', getPointInRect(button), style);
}

function paintHint(layer: Layer): void {
  const position = projectPoint(layer, getPointInRect(desktopLayout.sketchPaper, 0.5, 0.085));
  const style = { size: 15, color: palette.secondaryText, align: 'center' } as const;
  paintText(layer.context, 'Draw here. Press for width, tilt for shading.', position, style);
}

function getInkColor(tool: SketchTool, { shading }: BrushPoint): string {
  if (tool === 'eraser') return palette.paper;
  if (tool === 'finger') return palette.touchInk;
  // Opaque, because translucent segments would darken where they overlap.
  return shading === 0 ? palette.penInk : `hsl(202, ${80 - 25 * shading}%, ${24 + 62 * shading}%)`;
}

function paintStroke(layer: Layer, { tool, points }: Stroke, firstPointIndex: number): void {
  const { context } = layer;
  let previousPoint = points[firstPointIndex - 1];
  for (const point of points.slice(firstPointIndex)) {
    const color = getInkColor(tool, point);
    const end = projectPoint(layer, point);
    if (previousPoint) {
      const start = projectPoint(layer, previousPoint);
      context.beginPath();
      context.moveTo(start.x, start.y);
      context.lineTo(end.x, end.y);
      context.lineWidth = point.width;
      context.strokeStyle = color;
      context.stroke();
    } else {
      fillCircle(context, end, point.width / 2, color);
    }
    previousPoint = point;
  }
}
