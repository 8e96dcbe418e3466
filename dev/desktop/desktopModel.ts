import type { InputEvent } from '@/domain/input/inputEvent';

import { clampValue } from '../clampValue';

import { createBrushPoint, getSketchTool, type SketchTool, type Stroke } from './brush';
import {
  containsPoint,
  desktopLayout,
  LIST_ROW_COUNT,
  LIST_ROW_HEIGHT,
  type Point,
  translateRect,
} from './layout';

const MIN_LIST_ZOOM = 0.6;
const MAX_LIST_ZOOM = 2.5;

type PressTarget = 'counterTitleBar' | 'counterButton' | 'sketchClearButton' | 'sketchPaper';

export interface DesktopPointer extends Point {
  tool: SketchTool;
  tiltX: number;
  tiltY: number;
}

/** Plain data, so that a browser test can read it. Distances are fractions of the desktop. */
export interface DesktopState {
  /** Null before any input, and after the pen has left hover range. */
  pointer: DesktopPointer | null;
  /** The control under the current contact, and where the contact grabbed the counter window. */
  press: { target: PressTarget; grabOffset: Point } | null;
  counter: {
    /** How far the window has been dragged from its rectangle in `desktopLayout`. */
    offset: Point;
    /** Primary clicks. A double click counts both of its clicks. */
    clickCount: number;
    doubleClickCount: number;
    secondaryClickCount: number;
  };
  list: { scrollOffset: number; zoom: number };
  strokes: Stroke[];
}

export function createDesktopState(): DesktopState {
  return {
    pointer: null,
    press: null,
    counter: { offset: { x: 0, y: 0 }, clickCount: 0, doubleClickCount: 0, secondaryClickCount: 0 },
    list: { scrollOffset: 0, zoom: 1 },
    strokes: [],
  };
}

/** Updates `state` in place. */
export function applyDesktopInput(state: DesktopState, event: InputEvent): void {
  const { x, y, tiltX, tiltY } = event;
  const hasLeftRange = event.phase === 'exit' || (event.type === 'pen' && event.phase === 'cancel');
  state.pointer = hasLeftRange ? null : { x, y, tiltX, tiltY, tool: getSketchTool(event) };

  if (event.type === 'scroll' || event.type === 'pinch') transformList(state, event);
  else if (event.phase === 'begin') beginPress(state, event);
  else if (event.phase === 'move') movePress(state, event);
  else if (event.phase === 'end') endPress(state, event);
  else if (event.phase === 'cancel') state.press = null;
}

/** The counter window is in front of the others. */
function findTarget(state: DesktopState, point: Point): PressTarget | 'listViewport' | null {
  const { offset } = state.counter;
  if (containsPoint(translateRect(desktopLayout.counterWindow, offset), point)) {
    const counterTargets = ['counterTitleBar', 'counterButton'] as const;
    return (
      counterTargets.find((name) =>
        containsPoint(translateRect(desktopLayout[name], offset), point),
      ) ?? null
    );
  }
  const fixedTargets = ['sketchClearButton', 'sketchPaper', 'listViewport'] as const;
  return fixedTargets.find((name) => containsPoint(desktopLayout[name], point)) ?? null;
}

function beginPress(state: DesktopState, event: InputEvent): void {
  state.press = null;
  const target = findTarget(state, event);
  if (target === null || target === 'listViewport') return;
  if (event.button === 'secondary' && target !== 'counterButton') return;

  const { offset } = state.counter;
  state.press = { target, grabOffset: { x: event.x - offset.x, y: event.y - offset.y } };
  if (target === 'sketchPaper') {
    state.strokes.push({ tool: getSketchTool(event), points: [createBrushPoint(event)] });
  }
}

function movePress(state: DesktopState, event: InputEvent): void {
  if (state.press?.target === 'sketchPaper') {
    state.strokes.at(-1)?.points.push(createBrushPoint(event));
  } else if (state.press?.target === 'counterTitleBar') {
    const { x, y, width, height } = desktopLayout.counterWindow;
    const { grabOffset } = state.press;
    state.counter.offset = {
      x: clampValue(event.x - grabOffset.x, -x, 1 - x - width),
      y: clampValue(event.y - grabOffset.y, desktopLayout.menuBar.height - y, 1 - y - height),
    };
  }
}

function endPress(state: DesktopState, event: InputEvent): void {
  const target = state.press?.target;
  state.press = null;
  if (target !== findTarget(state, event)) return;
  if (target === 'sketchClearButton') state.strokes = [];
  if (target !== 'counterButton') return;

  if (event.button === 'secondary') {
    state.counter.secondaryClickCount += 1;
    return;
  }
  state.counter.clickCount += 1;
  if (event.clickCount === 2) state.counter.doubleClickCount += 1;
}

/** Scrolls the list, or zooms it so that the row under the fingers stays there. */
function transformList(state: DesktopState, event: InputEvent): void {
  if (findTarget(state, event) !== 'listViewport') return;
  const { list } = state;
  const viewport = desktopLayout.listViewport;
  const zoom = clampValue(list.zoom * event.pinchScale, MIN_LIST_ZOOM, MAX_LIST_ZOOM);
  const anchorY = event.y - viewport.y;
  const zoomedOffset = (list.scrollOffset + anchorY) * (zoom / list.zoom) - anchorY;
  const maxOffset = LIST_ROW_COUNT * LIST_ROW_HEIGHT * zoom - viewport.height;
  state.list = { zoom, scrollOffset: clampValue(zoomedOffset - event.scrollDeltaY, 0, maxOffset) };
}
