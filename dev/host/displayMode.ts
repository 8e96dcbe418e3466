import { MAX_SIDE_PX } from '@/domain/protocol/constants';
import type { Hello } from '@/domain/protocol/handshakePayloads';
import type { Quality } from '@/domain/storage/preferences';
import type { StreamConfig } from '@/domain/video/types';

import type { Resolution } from './types';

export interface DisplayMode {
  config: StreamConfig;
  maxBitrateBps: number;
}

/** `sharp` spends four times the bits of `balanced` on each frame; `smooth` trades pixels for rate. */
const QUALITY_PRESETS: Record<Quality, { scale: number; maxFps: number; maxBitrateBps: number }> = {
  balanced: { scale: 1, maxFps: 60, maxBitrateBps: 20_000_000 },
  sharp: { scale: 1, maxFps: 30, maxBitrateBps: 40_000_000 },
  smooth: { scale: 0.75, maxFps: 120, maxBitrateBps: 20_000_000 },
};

/**
 * Returns the mode for the tablet's display and quality, or for `resolution` if the Mac's user chose
 * one. The picture shrinks, at the same aspect ratio, until the tablet's H.264 decoder can play it.
 */
export function chooseDisplayMode(hello: Hello, resolution: Resolution | null): DisplayMode {
  const preset = QUALITY_PRESETS[hello.quality];
  const { widthPx, heightPx } = resolution ?? hello.display;
  const fps = Math.min(preset.maxFps, Math.max(1, Math.round(hello.display.refreshRateHz)));
  const decoder = hello.decoders.find(({ codec }) => codec === 'h264');
  const scale = Math.min(
    resolution ? 1 : preset.scale,
    Math.min(MAX_SIDE_PX, decoder?.maxWidthPx ?? Infinity) / widthPx,
    Math.min(MAX_SIDE_PX, decoder?.maxHeightPx ?? Infinity) / heightPx,
    Math.sqrt((decoder?.maxPixelsPerSecond ?? Infinity) / (widthPx * heightPx * fps)),
  );
  return {
    config: {
      codec: 'h264',
      widthPx: scaleSide(widthPx, scale),
      heightPx: scaleSide(heightPx, scale),
      fps,
    },
    maxBitrateBps: preset.maxBitrateBps,
  };
}

/** Rounds down to an even size, which 4:2:0 video needs. The epsilon absorbs division error. */
function scaleSide(sidePx: number, scale: number): number {
  return Math.max(2, Math.floor((sidePx * scale) / 2 + 1e-9) * 2);
}
