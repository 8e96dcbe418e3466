import type { DesktopState } from './desktopModel';
import { type Layer, projectRect } from './layer';
import { desktopLayout, LIST_ROW_COUNT, LIST_ROW_HEIGHT } from './layout';
import { palette } from './palette';
import { clipToWindowBody, fillRoundedRect, paintText } from './shapes';

const HUE_NAMES = ['Sky', 'Indigo', 'Orchid', 'Rose', 'Coral', 'Amber', 'Leaf', 'Lagoon'];
const HUES_DEG = [200, 238, 285, 340, 14, 40, 130, 175];

export function paintList(layer: Layer, { list }: DesktopState): void {
  const { context } = layer;
  const viewport = projectRect(layer, desktopLayout.listViewport);
  const rowHeight = LIST_ROW_HEIGHT * layer.height * list.zoom;
  const scrollOffset = list.scrollOffset * layer.height;
  const firstIndex = Math.floor(scrollOffset / rowHeight);
  const endIndex = Math.ceil((scrollOffset + viewport.height) / rowHeight);

  clipToWindowBody(context, viewport, () => {
    for (let index = firstIndex; index < Math.min(endIndex, LIST_ROW_COUNT); index += 1) {
      context.save();
      context.translate(viewport.x, viewport.y + (index + 0.5) * rowHeight - scrollOffset);
      context.fillStyle = palette.titleBar;
      context.fillRect(64 * list.zoom, rowHeight / 2 - 1, viewport.width, 1);
      context.scale(list.zoom, list.zoom);
      paintRow(layer, index);
      context.restore();
    }
  });

  const trackScale = (viewport.height - 16) / (LIST_ROW_COUNT * rowHeight);
  const thumb = {
    x: viewport.x + viewport.width - 10,
    y: viewport.y + 8 + scrollOffset * trackScale,
    width: 5,
    height: viewport.height * trackScale,
  };
  fillRoundedRect(context, thumb, 2.5, '#b9b8b3');
}

/** The origin is the middle of the row's left edge. */
function paintRow({ context }: Layer, index: number): void {
  const hueIndex = index % HUES_DEG.length;
  const shadeIndex = Math.floor(index / HUES_DEG.length);
  const lightness = 58 - shadeIndex * 8;
  const color = `hsl(${HUES_DEG[hueIndex]}, 78%, ${lightness}%)`;
  fillRoundedRect(context, { x: 16, y: -17, width: 34, height: 34 }, 9, color);
  const name = `${HUE_NAMES[hueIndex]} ${shadeIndex + 1}`;
  paintText(context, name, { x: 64, y: -8 }, { size: 14, color: palette.text, isBold: true });
  const caption = `Hue ${HUES_DEG[hueIndex]}° · Lightness ${lightness}%`;
  paintText(context, caption, { x: 64, y: 10 }, { size: 12, color: palette.secondaryText });
}
