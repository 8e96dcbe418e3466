import { EMPTY_RECT, fitPicture, isInsideRect } from './pictureMapping';

const VIEW = { width: 2560, height: 1600 };

test('fills the view with a stream of the same aspect ratio', () => {
  expect(fitPicture(VIEW, { width: 1280, height: 800 })).toEqual({ x: 0, y: 0, ...VIEW });
});

test('centers a wider stream between bars above and below', () => {
  const rect = fitPicture(VIEW, { width: 1920, height: 1080 });
  expect(rect).toEqual({ x: 0, y: 80, width: 2560, height: 1440 });
});

test('centers a narrower stream between bars at the sides', () => {
  const rect = fitPicture(VIEW, { width: 1200, height: 1200 });
  expect(rect).toEqual({ x: 480, y: 0, width: 1600, height: 1600 });
});

test('finds no point inside an empty rectangle', () => {
  expect(isInsideRect(0, 0, EMPTY_RECT)).toBe(false);
});
