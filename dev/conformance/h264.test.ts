import { hex } from '@scure/base';

import { isBSlice, readReorderFrameCount, splitNalUnits } from './h264';

function parseNalUnit(nalHex) {
  return splitNalUnits(hex.decode(`00000001${nalHex}`))[0];
}

// Encoded by x264; the expected values are those of ffmpeg's trace_headers filter.
test.each([
  ['Baseline', '6742c02ad900780227e5c044000003000400000301e23c60c920', 0],
  ['High', '6764002aacb200f0044fcb8088000003000800000303c478c19240', 0],
  ['B-frame', '6764002aacd940780227e5c044000003000400000301e03c60c658', 2],
  ['HRD', '6764002aacb200f0044fcb80b501020240000003004000001e3810003d090007a12934e01e306490', 0],
])('reads the reorder count of a %s SPS', (_name, spsHex, reorderFrameCount) => {
  expect(readReorderFrameCount(parseNalUnit(spsHex))).toBe(reorderFrameCount);
});

test('reads no reorder count from an SPS without a VUI', () => {
  expect(readReorderFrameCount(parseNalUnit('6742c02ad900780227e540'))).toBeNull();
});

test.each([
  ['419a236c', false],
  ['419e4178', true],
])('isBSlice of %s is %s', (sliceHex, isB) => {
  expect(isBSlice(parseNalUnit(sliceHex))).toBe(isB);
});

test('splits at three-byte and four-byte start codes', () => {
  const units = splitNalUnits(hex.decode('0000000167aa00000168bb0000000165cc'));

  expect(units.map((unit) => unit.type)).toEqual([7, 8, 5]);
});

test('finds no unit in a length-prefixed frame', () => {
  expect(splitNalUnits(hex.decode('0000000565aa000001'))).toEqual([]);
});
