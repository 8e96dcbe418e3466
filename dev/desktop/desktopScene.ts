import type { InputEvent } from '@/domain/input/inputEvent';

import { applyDesktopInput, createDesktopState, type DesktopState } from './desktopModel';
import { type CreateCanvas, createLayer, type SceneCanvas } from './layer';
import { clipToMenuBar, paintBackground, paintMenuBarStatus } from './paintBackground';
import { paintCounterWindow } from './paintCounter';
import { paintList } from './paintList';
import { paintPointer } from './paintPointer';
import { createSketchPainter } from './paintSketch';

/** The idle desktop changes this often, which keeps a software encoder light. */
const TICK_INTERVAL_MS = 1000 / 30;

/** The simulated Mac's desktop. */
interface DesktopScene<Canvas> {
  readonly state: DesktopState;
  /** False while `paint` would repeat its last picture. */
  readonly hasChanged: boolean;
  /** Must precede the first `paint`. Windows and strokes keep their relative positions. */
  resize(widthPx: number, heightPx: number): void;
  applyInput(event: InputEvent): void;
  /** Returns the same canvas until the next `resize`. */
  paint(): Canvas;
}

function getTickIndex(): number {
  return Math.floor(Date.now() / TICK_INTERVAL_MS);
}

/** Returns a function that paints `state`: all of it if `isDirty`, else only the menu bar. */
function createPainter<Canvas extends SceneCanvas>(
  createCanvas: CreateCanvas<Canvas>,
  widthPx: number,
  heightPx: number,
): (state: DesktopState, isDirty: boolean) => Canvas {
  const background = createLayer(createCanvas, widthPx, heightPx);
  const output = createLayer(createCanvas, widthPx, heightPx);
  paintBackground(background);
  const paintSketch = createSketchPainter(background);

  return (state, isDirty) => {
    const { context, width, height } = output;
    context.save();
    if (isDirty) paintSketch(state.strokes);
    else clipToMenuBar(output);
    context.drawImage(background.canvas, 0, 0, width, height);
    paintMenuBarStatus(output, Date.now());
    paintList(output, state);
    paintCounterWindow(output, state);
    paintPointer(output, state);
    context.restore();
    return output.canvas;
  };
}

export function createDesktopScene<Canvas extends SceneCanvas>(
  createCanvas: CreateCanvas<Canvas>,
): DesktopScene<Canvas> {
  const state = createDesktopState();
  let paintState: ((state: DesktopState, isDirty: boolean) => Canvas) | null = null;
  let isDirty = true;
  let paintedTickIndex = 0;

  return {
    state,
    get hasChanged() {
      return isDirty || paintedTickIndex !== getTickIndex();
    },
    resize(widthPx, heightPx) {
      paintState = createPainter(createCanvas, widthPx, heightPx);
      isDirty = true;
    },
    applyInput(event) {
      applyDesktopInput(state, event);
      isDirty = true;
    },
    paint() {
      if (!paintState) throw new Error('paint() was called before resize()');
      const canvas = paintState(state, isDirty);
      isDirty = false;
      paintedTickIndex = getTickIndex();
      return canvas;
    },
  };
}
