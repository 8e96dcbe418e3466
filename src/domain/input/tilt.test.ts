import { computeLean, convertTilt } from './tilt';

const toRadians = (degrees) => (degrees * Math.PI) / 180;

test.each([
  [30, 0, 0, 30],
  [30, 90, -30, 0],
  [45, -90, 45, 0],
  [45, 180, 0, -45],
  [60, 45, -50.77, 50.77],
])('converts tilt %d° at orientation %d° to (%d, %d)', (tiltDeg, orientationDeg, tiltX, tiltY) => {
  expect(convertTilt(toRadians(tiltDeg), toRadians(orientationDeg))).toEqual({
    tiltX: expect.closeTo(tiltX, 2),
    tiltY: expect.closeTo(tiltY, 2),
  });
});

test.each([
  [NaN, 1],
  [1, NaN],
  [Infinity, 1],
  [1, -Infinity],
])('treats the non-finite axes (%d, %d) as upright', (tiltRad, orientationRad) => {
  expect(convertTilt(tiltRad, orientationRad)).toEqual({ tiltX: 0, tiltY: 0 });
});

test('limits a tilt beyond flat to 90°', () => {
  expect(convertTilt(2, 0).tiltY).toBeCloseTo(90);
});

test('recovers the angle and direction of the lean', () => {
  expect(computeLean(convertTilt(toRadians(60), toRadians(45)))).toEqual({
    angleDeg: expect.closeTo(60),
    directionDeg: expect.closeTo(135),
  });
});
