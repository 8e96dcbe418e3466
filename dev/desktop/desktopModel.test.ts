import { createPenEvent } from '../penEvent';

import { applyDesktopInput, createDesktopState } from './desktopModel';
import { desktopLayout, getPointInRect, LIST_ROW_COUNT, LIST_ROW_HEIGHT } from './layout';

const BUTTON = getPointInRect(desktopLayout.counterButton);
const TITLE_BAR = getPointInRect(desktopLayout.counterTitleBar);
const PAPER = getPointInRect(desktopLayout.sketchPaper);
const LIST = getPointInRect(desktopLayout.listViewport);
const TOUCH_EVENT = createPenEvent({ type: 'touch', pressure: 0 });

function applyEvents(...events) {
  const state = createDesktopState();
  for (const event of events.flat()) applyDesktopInput(state, { ...TOUCH_EVENT, ...event });
  return state;
}

function createDrag(start, end, fields = {}) {
  return [
    { ...fields, ...start, phase: 'begin' },
    { ...fields, ...end, phase: 'move' },
    { ...fields, ...end, phase: 'end' },
  ];
}

function createTap(point, fields = {}) {
  return ['begin', 'end'].map((phase) => ({ ...fields, ...point, phase }));
}

function createScroll(scrollDeltaY, point = LIST) {
  return { ...point, type: 'scroll', phase: 'move', scrollDeltaY };
}

function createPinch(pinchScale) {
  return { ...LIST, type: 'pinch', phase: 'move', pinchScale };
}

function drawPenPoint(fields) {
  return applyEvents(createTap(PAPER, { type: 'pen', pressure: 0.5, ...fields })).strokes[0]
    .points[0];
}

describe('counter button', () => {
  it('counts a tap as one click', () => {
    expect(applyEvents(createTap(BUTTON)).counter).toMatchObject({
      clickCount: 1,
      doubleClickCount: 0,
      secondaryClickCount: 0,
    });
  });

  it('counts the second of two quick taps as a double click', () => {
    const { counter } = applyEvents(createTap(BUTTON), createTap(BUTTON, { clickCount: 2 }));
    expect(counter).toMatchObject({ clickCount: 2, doubleClickCount: 1 });
  });

  it('counts a secondary click apart from primary ones', () => {
    const { counter } = applyEvents(createTap(BUTTON, { button: 'secondary' }));
    expect(counter).toMatchObject({ clickCount: 0, secondaryClickCount: 1 });
  });

  it('is released without a click by a cancel', () => {
    const state = applyEvents({ ...BUTTON, phase: 'begin' }, { ...BUTTON, phase: 'cancel' });
    expect(state).toMatchObject({ press: null, counter: { clickCount: 0 } });
  });

  it.each([
    ['ends', BUTTON, LIST],
    ['begins', LIST, BUTTON],
  ])('ignores a press that %s outside it', (_, start, end) => {
    expect(applyEvents(createDrag(start, end)).counter.clickCount).toBe(0);
  });
});

describe('counter window', () => {
  const dragToPaper = createDrag(TITLE_BAR, PAPER);

  it('follows a drag of its title bar', () => {
    const { offset } = applyEvents(dragToPaper).counter;
    expect(offset.x).toBeCloseTo(PAPER.x - TITLE_BAR.x);
    expect(offset.y).toBeCloseTo(PAPER.y - TITLE_BAR.y);
  });

  it('stops at the edge of the desktop and below the menu bar', () => {
    const { offset } = applyEvents(createDrag(TITLE_BAR, { x: 0, y: 0 })).counter;
    expect(desktopLayout.counterWindow.x + offset.x).toBeCloseTo(0);
    expect(desktopLayout.counterWindow.y + offset.y).toBeCloseTo(desktopLayout.menuBar.height);
  });

  it('takes the taps of the window that it covers', () => {
    const movedButton = { x: PAPER.x, y: PAPER.y + BUTTON.y - TITLE_BAR.y };
    const state = applyEvents(dragToPaper, createTap(movedButton));
    expect(state).toMatchObject({ strokes: [], counter: { clickCount: 1 } });
  });
});

describe('list', () => {
  it('moves its content with the fingers', () => {
    expect(applyEvents(createScroll(-0.2)).list.scrollOffset).toBeCloseTo(0.2);
  });

  it('stops at its first and last rows', () => {
    const maxOffset = LIST_ROW_COUNT * LIST_ROW_HEIGHT - desktopLayout.listViewport.height;
    expect(applyEvents(createScroll(0.2)).list.scrollOffset).toBe(0);
    expect(applyEvents(createScroll(-100)).list.scrollOffset).toBeCloseTo(maxOffset);
  });

  it('ignores a scroll over another window', () => {
    expect(applyEvents(createScroll(-0.2, PAPER)).list.scrollOffset).toBe(0);
  });

  it('zooms around the pinched point', () => {
    const { list } = applyEvents(createPinch(2));
    expect(list.zoom).toBe(2);
    expect(list.scrollOffset).toBeCloseTo(desktopLayout.listViewport.height / 2);
  });

  it('limits its zoom', () => {
    expect(applyEvents(createPinch(100)).list.zoom).toBe(2.5);
    expect(applyEvents(createPinch(0)).list.zoom).toBe(0.6);
  });
});

describe('sketch', () => {
  it('draws wider under more pressure', () => {
    expect(drawPenPoint({ pressure: 0 }).width).toBe(1);
    expect(drawPenPoint({ pressure: 1 }).width).toBe(22);
  });

  it('draws solid ink at a writing angle', () => {
    expect(drawPenPoint({ tiltX: 30 })).toEqual(drawPenPoint({ tiltX: 0 }));
  });

  it('shades three times as wide with the pen laid flat', () => {
    const uprightWidth = drawPenPoint({}).width;
    expect(drawPenPoint({ tiltY: -80 })).toMatchObject({ shading: 1, width: 3 * uprightWidth });
  });

  it.each([
    ['pen', { type: 'pen' }],
    ['eraser', { type: 'pen', toolType: 'eraser' }],
    ['finger', { type: 'touch' }],
  ])('records a stroke of the %s', (tool, fields) => {
    const { strokes } = applyEvents(createDrag(PAPER, { x: 0.2, y: 0.3 }, fields));
    expect(strokes).toMatchObject([{ tool, points: [PAPER, { x: 0.2, y: 0.3 }] }]);
  });

  it('draws nothing with the side button held', () => {
    expect(applyEvents(createTap(PAPER, { type: 'pen', button: 'secondary' })).strokes).toEqual([]);
  });

  it('is emptied by its Clear button', () => {
    const clearButton = getPointInRect(desktopLayout.sketchClearButton);
    expect(applyEvents(createTap(PAPER), createTap(clearButton)).strokes).toEqual([]);
  });
});

describe('pointer', () => {
  const hover = { ...PAPER, type: 'pen', phase: 'hover', tiltX: 20 };

  it('follows a hovering pen without drawing', () => {
    expect(applyEvents(hover)).toMatchObject({ pointer: { ...PAPER, tiltX: 20 }, strokes: [] });
  });

  it.each(['exit', 'cancel'])('disappears at a pen %s', (phase) => {
    expect(applyEvents(hover, { ...hover, phase }).pointer).toBeNull();
  });
});
