import type { Rect } from '@/domain/input/pictureMapping';

import { type Layer, type SceneContext, projectRect } from './layer';
import { type Point, TITLE_BAR_HEIGHT } from './layout';
import { palette } from './palette';

const WINDOW_RADIUS = 12;

interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function paintText(
  context: SceneContext,
  text: string,
  { x, y }: Point,
  { size, color, isBold = false, align = 'left' }: TextStyle,
): void {
  context.font = `${size}px ${isBold ? 'Inter_600SemiBold' : 'Inter_500Medium'}, sans-serif`;
  context.textAlign = align;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

export function fillRoundedRect(
  context: SceneContext,
  { x, y, width, height }: Rect,
  radii: number | number[],
  color: string,
): void {
  context.beginPath();
  context.roundRect(x, y, width, height, radii);
  context.fillStyle = color;
  context.fill();
}

export function fillCircle(
  context: SceneContext,
  { x, y }: Point,
  radius: number,
  color: string,
): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

/** Runs `paint` clipped to `rect`, the part of a window below its title bar, in scene units. */
export function clipToWindowBody(context: SceneContext, rect: Rect, paint: () => void): void {
  context.save();
  context.beginPath();
  context.roundRect(rect.x, rect.y, rect.width, rect.height, [0, 0, WINDOW_RADIUS, WINDOW_RADIUS]);
  context.clip();
  paint();
  context.restore();
}

/** Paints an empty window with its shadow and title bar. */
export function paintWindowFrame(layer: Layer, normalizedRect: Rect, title: string): void {
  const { context, pixelsPerUnit } = layer;
  const rect = projectRect(layer, normalizedRect);
  const barHeight = TITLE_BAR_HEIGHT * layer.height;
  const titleY = rect.y + barHeight / 2;

  context.save();
  // Shadows ignore the context's scale.
  context.shadowColor = 'rgba(4, 14, 44, 0.45)';
  context.shadowBlur = 32 * pixelsPerUnit;
  context.shadowOffsetY = 12 * pixelsPerUnit;
  fillRoundedRect(context, rect, WINDOW_RADIUS, palette.paper);
  context.restore();

  const topRadii = [WINDOW_RADIUS, WINDOW_RADIUS, 0, 0];
  fillRoundedRect(context, { ...rect, height: barHeight }, topRadii, palette.titleBar);
  context.fillStyle = palette.separator;
  context.fillRect(rect.x, rect.y + barHeight - 1, rect.width, 1);
  for (const offsetX of [22, 41, 60]) {
    fillCircle(context, { x: rect.x + offsetX, y: titleY }, 5.5, '#c4c2bd');
  }
  const titleStyle = { size: 14, color: palette.text, isBold: true, align: 'center' } as const;
  paintText(context, title, { x: rect.x + rect.width / 2, y: titleY }, titleStyle);
}
