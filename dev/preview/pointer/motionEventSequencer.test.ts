import { MotionAction, MotionToolType } from '@/domain/input/rawPointerSample';

import { MotionEventSequencer } from './motionEventSequencer';

const ACTION_NAMES = Object.fromEntries(
  Object.entries(MotionAction).map(([name, action]) => [action, name]),
);

function createSequencer() {
  const motionEvents = [];
  const sequencer = new MotionEventSequencer((samples) => motionEvents.push(samples));
  /** One string per MotionEvent, with `action:pointerId` for each of its samples. */
  const listActions = () =>
    motionEvents.map((samples) =>
      samples.map(({ action, pointerId = 0 }) => `${ACTION_NAMES[action]}:${pointerId}`).join(' '),
    );
  return { sequencer, motionEvents, listActions };
}

function readPen(isInContact, axes = {}) {
  return { device: 'pen', domPointerId: 7, isInContact, axes };
}

function readFinger(domPointerId, isInContact) {
  return { device: 'touch', domPointerId, isInContact, axes: {} };
}

it('surrounds a pen contact with a hover exit and a hover enter', () => {
  const { sequencer, listActions } = createSequencer();
  for (const isInContact of [false, false, true, true, false]) {
    sequencer.update(readPen(isInContact));
  }
  expect(listActions()).toEqual([
    'hoverEnter:0',
    'hoverMove:0',
    'hoverExit:0',
    'down:0',
    'move:0',
    'up:0',
    'hoverEnter:0',
  ]);
});

it('reports one hover exit when the pen leaves', () => {
  const { sequencer, listActions } = createSequencer();
  sequencer.update(readPen(false));
  sequencer.endHover(readPen(false));
  sequencer.endHover(readPen(false));
  expect(listActions()).toEqual(['hoverEnter:0', 'hoverExit:0']);
});

it('puts coalesced readings in one MotionEvent, oldest first', () => {
  const { sequencer, motionEvents } = createSequencer();
  const [first, second, third] = [1, 2, 3].map((timeMs) => readPen(true, { timeMs, xPx: timeMs }));
  sequencer.update(readPen(true));
  sequencer.update(third, [first, second]);
  expect(motionEvents[1]).toMatchObject([first.axes, second.axes, third.axes]);
});

it('lifts an eraser as an eraser', () => {
  const { sequencer, motionEvents } = createSequencer();
  sequencer.update(readPen(true, { toolType: MotionToolType.eraser }));
  sequencer.update(readPen(false, { toolType: MotionToolType.stylus }));
  expect(motionEvents[1]).toMatchObject([
    { action: MotionAction.up, toolType: MotionToolType.eraser },
  ]);
});

it('uses down and up only for the first and last finger', () => {
  const { sequencer, listActions } = createSequencer();
  sequencer.update(readFinger(20, true));
  sequencer.update(readFinger(21, true));
  sequencer.update(readFinger(20, false));
  sequencer.update(readFinger(21, false));
  expect(listActions()).toEqual(['down:0', 'move:0 pointerDown:1', 'pointerUp:0 move:1', 'up:1']);
});

it('gives a new finger the lowest free pointer ID', () => {
  const { sequencer, listActions } = createSequencer();
  sequencer.update(readFinger(20, true));
  sequencer.update(readFinger(21, true));
  sequencer.update(readFinger(20, false));
  sequencer.update(readFinger(22, true));
  expect(listActions().at(-1)).toBe('move:1 pointerDown:0');
});

it('cancels every finger in one MotionEvent', () => {
  const { sequencer, listActions } = createSequencer();
  sequencer.update(readFinger(20, true));
  sequencer.update(readFinger(21, true));
  sequencer.cancelContacts(5);
  sequencer.cancelContacts(5);
  expect(listActions().slice(2)).toEqual(['cancel:0 cancel:1']);
});
