import type { DesktopState } from './desktopModel';
import { type Layer, projectRect } from './layer';
import { desktopLayout, getPointInRect, translateRect } from './layout';
import { palette } from './palette';
import { fillRoundedRect, paintText, paintWindowFrame } from './shapes';

export function paintCounterWindow(layer: Layer, { counter, press }: DesktopState): void {
  const { context } = layer;
  const windowRect = translateRect(desktopLayout.counterWindow, counter.offset);
  paintWindowFrame(layer, windowRect, 'Drag me');

  const button = projectRect(layer, translateRect(desktopLayout.counterButton, counter.offset));
  const isPressed = press?.target === 'counterButton';
  fillRoundedRect(context, button, 12, isPressed ? palette.pressedAccent : palette.accent);
  const labelStyle = { size: 20, color: '#ffffff', isBold: true, align: 'center' } as const;
  paintText(context, 'Click me', getPointInRect(button), labelStyle);

  const figures = [
    ['Clicks', counter.clickCount],
    ['Double', counter.doubleClickCount],
    ['Secondary', counter.secondaryClickCount],
  ] as const;
  const { y } = getPointInRect(projectRect(layer, windowRect), 0, 0.8);
  figures.forEach(([label, count], index) => {
    const { x } = getPointInRect(button, (index + 0.5) / figures.length);
    const countStyle = { ...labelStyle, size: 24, color: palette.text };
    const captionStyle = { size: 12, color: palette.secondaryText, align: 'center' } as const;
    paintText(context, String(count), { x, y: y - 8 }, countStyle);
    paintText(context, label, { x, y: y + 16 }, captionStyle);
  });
}
