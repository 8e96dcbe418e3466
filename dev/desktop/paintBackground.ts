import { type Layer, projectRect } from './layer';
import { desktopLayout } from './layout';
import { fillRoundedRect, paintText, paintWindowFrame } from './shapes';

const MENU_TITLES = ['File', 'Edit', 'View', 'Tools', 'Help'];
const METER_BAR_COUNT = 9;
/** Back to front. `top` is the wave's height at the left edge, as a fraction of the desktop. */
const WAVES = [
  { top: 0.38, color: 'rgba(56, 189, 248, 0.22)' },
  { top: 0.62, color: 'rgba(45, 212, 191, 0.26)' },
  { top: 0.84, color: 'rgba(14, 42, 110, 0.38)' },
];

/** Paints everything that never changes: the wallpaper, the menus and the fixed windows. */
export function paintBackground(layer: Layer): void {
  paintWallpaper(layer);
  paintMenuBar(layer);
  paintWindowFrame(layer, desktopLayout.sketchWindow, 'Sketch');
  paintWindowFrame(layer, desktopLayout.listWindow, 'Swatches');
}

function paintWallpaper({ context, width, height }: Layer): void {
  const gradient = context.createLinearGradient(0, 0, width, height);
  gradient.addColorStop(0, '#23307f');
  gradient.addColorStop(0.55, '#0b78c2');
  gradient.addColorStop(1, '#22d3ee');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  for (const { top, color } of WAVES) {
    const y = top * height;
    context.beginPath();
    context.moveTo(0, y);
    context.bezierCurveTo(width / 3, y - height / 4, width / 2, y + height / 3, width, y - 90);
    context.lineTo(width, height);
    context.lineTo(0, height);
    context.fillStyle = color;
    context.fill();
  }
}

function paintMenuBar(layer: Layer): void {
  const { context } = layer;
  const bar = projectRect(layer, desktopLayout.menuBar);
  const y = bar.height / 2;
  fillRoundedRect(context, bar, 0, 'rgba(6, 14, 46, 0.45)');
  paintText(context, 'Sketch', { x: 20, y }, { size: 13, color: '#ffffff', isBold: true });
  MENU_TITLES.forEach((title, index) => {
    const style = { size: 13, color: '#e0ecf8', align: 'center' } as const;
    paintText(context, title, { x: 100 + index * 52, y }, style);
  });
}

export function clipToMenuBar(layer: Layer): void {
  const { x, y, width, height } = projectRect(layer, desktopLayout.menuBar);
  layer.context.beginPath();
  layer.context.rect(x, y, width, height);
  layer.context.clip();
}

/** Paints the menu bar's clock and a moving meter, which show that the stream is live. */
export function paintMenuBarStatus(layer: Layer, nowMs: number): void {
  const { context, width } = layer;
  const y = projectRect(layer, desktopLayout.menuBar).height / 2;
  const time = new Date(nowMs).toTimeString().slice(0, 'HH:MM:SS'.length);
  paintText(context, time, { x: width - 80, y }, { size: 13, color: '#ffffff' });
  for (let index = 0; index < METER_BAR_COUNT; index += 1) {
    const height = 9 + 6 * Math.sin(nowMs / 220 + index * 0.8);
    const bar = { x: width - 144 + index * 5, y: y - height / 2, width: 3, height };
    fillRoundedRect(context, bar, 1.5, '#a5f3fc');
  }
}
