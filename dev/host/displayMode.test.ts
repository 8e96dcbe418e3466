import { connectPaired, createTabletProfile } from '../../tests/support/protocolFixtures';
import { connectScripted } from '../../tests/support/scriptedHost';

import { chooseDisplayMode } from './displayMode';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const DISPLAY = { widthPx: 2560, heightPx: 1600, densityDpi: 320, refreshRateHz: 119.88 };

function createDecoders(maxWidthPx, maxHeightPx, maxPixelsPerSecond) {
  return [{ codec: 'h264', maxWidthPx, maxHeightPx, maxPixelsPerSecond }];
}

test.each([
  ['balanced', { widthPx: 2560, heightPx: 1600, fps: 60 }, 20_000_000],
  ['sharp', { widthPx: 2560, heightPx: 1600, fps: 30 }, 40_000_000],
  ['smooth', { widthPx: 1920, heightPx: 1200, fps: 120 }, 20_000_000],
])('chooses for %s the mode %j at %i bit/s', (quality, config, maxBitrateBps) => {
  const hello = createTabletProfile({ display: DISPLAY, quality });

  expect(chooseDisplayMode(hello, null)).toMatchObject({ config, maxBitrateBps });
});

test("shrinks the picture to the decoder's size at the same aspect ratio", () => {
  const hello = createTabletProfile({ decoders: createDecoders(1920, 1088, 5e8) });

  expect(chooseDisplayMode(hello, null).config).toMatchObject({ widthPx: 1740, heightPx: 1088 });
});

test('rounds an odd resolution down to even sides', () => {
  const { config } = chooseDisplayMode(createTabletProfile(), { widthPx: 1365, heightPx: 767 });

  expect(config).toMatchObject({ widthPx: 1364, heightPx: 766 });
});

describe('a decoder that claims 8192 × 8192 but sustains 313 million pixels/s', () => {
  const decoders = createDecoders(8192, 8192, 313e6);

  test('is reported in hello with the sustained rate', async () => {
    const { host } = await connectScripted({ tablet: createTabletProfile({ decoders }) });

    expect(host.tablet.hello.decoders).toEqual(decoders);
  });

  test('is not sent 4608 × 2880 at 60 fps', async () => {
    const tablet = createTabletProfile({ decoders });
    const { host, decoder } = await connectPaired(undefined, { tablet });

    host.setResolution(4608, 2880);
    await jest.advanceTimersByTimeAsync(0);

    expect(decoder.config).toMatchObject({ widthPx: 2888, heightPx: 1804, fps: 60 });
  });
});
