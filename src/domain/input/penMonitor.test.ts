import { createCenteredPenEvent } from '../../../tests/support/pipelineHarness';

import { PenMonitor } from './penMonitor';

function getReadingAfter(events) {
  const monitor = new PenMonitor();
  for (const event of events) monitor.addEvent(event);
  return monitor.getReading();
}

function createStroke(startMs, sampleRateHz) {
  return Array.from({ length: sampleRateHz }, (_, index) =>
    createCenteredPenEvent(index === 0 ? 'begin' : 'move', {
      t: Math.round(startMs + (index * 1000) / sampleRateHz),
    }),
  );
}

test.each([
  ['hovering', createCenteredPenEvent('hover')],
  ['touching', createCenteredPenEvent('move')],
  ['erasing', createCenteredPenEvent('move', { toolType: 'eraser' })],
  ['sideButton', createCenteredPenEvent('move', { button: 'secondary' })],
  ['away', createCenteredPenEvent('exit')],
  ['away', createCenteredPenEvent('move', { type: 'touch' })],
])('reports the state %s (case %#)', (state, event) => {
  expect(getReadingAfter([event]).state).toBe(state);
});

test('reports the pressure and lean of a contact', () => {
  const reading = getReadingAfter([createCenteredPenEvent('move', { pressure: 0.62, tiltX: 34 })]);
  expect(reading).toMatchObject({ pressure: 0.62, leanDeg: expect.closeTo(34) });
});

test('reports no pressure after the lift', () => {
  expect(getReadingAfter([createCenteredPenEvent('end', { pressure: 0.3 })]).pressure).toBeNull();
});

test.each([240, 480])('measures %d Hz from sample times', (sampleRateHz) => {
  expect(getReadingAfter(createStroke(0, sampleRateHz)).sampleRateHz).toBe(sampleRateHz);
});

test('leaves the pause between strokes out of the rate', () => {
  const events = [...createStroke(0, 240), ...createStroke(9000, 240).slice(0, 5)];
  expect(getReadingAfter(events).sampleRateHz).toBe(240);
});
