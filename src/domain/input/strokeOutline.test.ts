import { createCanvas, Path2D } from '@napi-rs/canvas';

import { buildStrokeOutline } from './strokeOutline';

function isFilledAt(points, x, y) {
  const context = createCanvas(1, 1).getContext('2d');
  return context.isPointInPath(new Path2D(buildStrokeOutline(points)), x, y, 'nonzero');
}

test('gives an empty path for no points', () => {
  expect(buildStrokeOutline([])).toBe('');
});

test('draws a single point as a round dot', () => {
  const dot = [{ x: 50, y: 50, width: 20 }];
  expect([isFilledAt(dot, 59, 50), isFilledAt(dot, 50, 41)]).toEqual([true, true]);
  expect(isFilledAt(dot, 59, 59)).toBe(false);
});

test('widens from one point to the next', () => {
  const line = [
    { x: 0, y: 50, width: 2 },
    { x: 100, y: 50, width: 20 },
  ];
  expect([isFilledAt(line, 10, 57), isFilledAt(line, 90, 57)]).toEqual([false, true]);
});

test('leaves no hole where the stroke doubles back', () => {
  const hairpin = [0, 100, 0].map((x) => ({ x, y: 50, width: 10 }));
  expect(isFilledAt(hairpin, 50, 52)).toBe(true);
});
