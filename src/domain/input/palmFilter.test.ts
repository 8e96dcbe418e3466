import { createPipelineHarness } from '../../../tests/support/pipelineHarness';
import {
  createFingerSample as finger,
  createPenSample as pen,
  createTap,
  getOffsetPosition,
  PIXELS_PER_MM,
} from '../../../tests/support/pointerSamples';

const CLICK = ['touch begin', 'touch end'];

const getSizeFields = (sizeMm) => ({ touchMajorPx: sizeMm * PIXELS_PER_MM });
const createDragStart = () => [finger('down', 0), finger('move', 200, getOffsetPosition(10))];

function getTouchSummary(samples, settings) {
  const { feedBatches, getSummary } = createPipelineHarness(settings);
  feedBatches(...samples);
  jest.runAllTimers();
  return getSummary().filter((entry) => !entry.startsWith('pen'));
}

describe('near the pen', () => {
  const penLeavingAtZero = [pen('hoverMove', -10), pen('hoverExit', 0)];

  test('drops a finger that lands 499 ms after the pen left range, until it lifts', () => {
    const lateDrag = [
      finger('down', 499),
      finger('move', 3000, getOffsetPosition(30)),
      finger('up', 3100),
    ];
    expect(getTouchSummary([...penLeavingAtZero, ...lateDrag])).toEqual([]);
  });

  test('accepts a finger that lands 501 ms after the pen left range', () => {
    expect(getTouchSummary([...penLeavingAtZero, ...createTap(501)])).toEqual(CLICK);
  });

  test('judges a late batch by its sample time', () => {
    const { feedBatches, getSummary } = createPipelineHarness();
    feedBatches(...penLeavingAtZero);
    jest.advanceTimersByTime(5000);
    feedBatches(...createTap(499));
    expect(getSummary()).toEqual(['pen hover', 'pen exit']);
  });

  test.each([
    [1999, []],
    [2001, CLICK],
  ])('without a hover exit, a tap %d ms after the last pen sample gives %j', (timeMs, expected) => {
    expect(getTouchSummary([pen('hoverMove', 0), ...createTap(timeMs)])).toEqual(expected);
  });

  test('drops a finger however long the pen has rested in contact', () => {
    expect(getTouchSummary([pen('down', 0), ...createTap(60_000)])).toEqual([]);
  });

  test.each([40, 800])(
    'sends nothing for a resting 12 mm contact when the pen arrives at %d ms',
    (timeMs) => {
      const palm = getSizeFields(12);
      const samples = [
        finger('down', 0, palm),
        finger('move', timeMs - 5, palm),
        pen('hoverEnter', timeMs),
        finger('up', 5000, palm),
      ];
      expect(getTouchSummary(samples)).toEqual([]);
    },
  );

  test('sends nothing for a contact that slides before the pen arrives at 100 ms', () => {
    const samples = [
      finger('down', 0),
      finger('move', 50, getOffsetPosition(6)),
      pen('hoverEnter', 100),
    ];
    expect(getTouchSummary(samples)).toEqual([]);
  });

  test('cancels a drag when the pen comes into range', () => {
    const samples = [...createDragStart(), pen('hoverEnter', 300), finger('up', 400)];
    expect(getTouchSummary(samples)).toEqual(['touch begin', 'touch move', 'touch cancel']);
  });

  test('is armed by hover with the hover cursor off', () => {
    expect(
      getTouchSummary([pen('hoverMove', 0), ...createTap(100)], { hoverCursor: false }),
    ).toEqual([]);
  });

  test('accepts a finger with palm rejection off', () => {
    expect(
      getTouchSummary([pen('hoverMove', 0), ...createTap(100)], { palmRejection: false }),
    ).toEqual(CLICK);
  });
});

describe('contact size', () => {
  test.each([30, 0])('accepts a major axis of %d mm', (sizeMm) => {
    expect(getTouchSummary(createTap(0, getSizeFields(sizeMm)))).toEqual(CLICK);
  });

  test('drops a major axis of 31 mm even with palm rejection off', () => {
    expect(getTouchSummary(createTap(0, getSizeFields(31)), { palmRejection: false })).toEqual([]);
  });

  test('cancels a drag that grows past 30 mm, and ignores it after it shrinks', () => {
    const samples = [
      ...createDragStart(),
      finger('move', 250, getSizeFields(31)),
      finger('move', 300),
      finger('up', 350),
    ];
    expect(getTouchSummary(samples)).toEqual(['touch begin', 'touch move', 'touch cancel']);
  });

  test('accepts a tap beside a resting palm', () => {
    const tap = ['pointerDown', 'pointerUp'].map((action) => finger(action, 100, { pointerId: 1 }));
    expect(getTouchSummary([finger('down', 0, getSizeFields(40)), ...tap])).toEqual(CLICK);
  });
});

describe('system cancels', () => {
  test.each([
    ['ACTION_CANCEL', finger('cancel', 60)],
    ['FLAG_CANCELED', finger('pointerUp', 60, { isCanceled: true })],
  ])('does not click for a contact that ends with %s', (_, lastSample) => {
    expect(getTouchSummary([finger('down', 0), lastSample])).toEqual([]);
  });

  test('cancels a drag whose up was lost when the next gesture begins', () => {
    const samples = [...createDragStart(), ...createTap(900, { pointerId: 1 })];
    expect(getTouchSummary(samples)).toEqual([
      'touch begin',
      'touch move',
      'touch cancel',
      ...CLICK,
    ]);
  });
});

test('reports a rejected palm once per contact', () => {
  const { feedBatches, onPalmRejected } = createPipelineHarness();
  feedBatches(finger('down', 0), pen('hoverEnter', 40), pen('hoverMove', 45), finger('move', 50));
  expect(onPalmRejected).toHaveBeenCalledTimes(1);
});
