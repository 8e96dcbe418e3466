import { isFolded } from './fold';

test.each([
  ['a foldable under 600 dp is folded', true, 599, true],
  ['a foldable at 600 dp is unfolded', true, 600, false],
  ['a small device without a hinge is not folded', false, 360, false],
])('%s', (_title, hasHingeSensor, smallestWidthDp, expected) => {
  expect(isFolded({ hasHingeSensor, smallestWidthDp })).toBe(expected);
});
