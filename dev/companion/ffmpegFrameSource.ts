import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import type { StreamConfig } from '@/domain/video/types';

import { createDesktopScene } from '../desktop/desktopScene';
import type { FrameSource } from '../host/types';

import { createFramePacer } from './framePacer';
import { createH264Encoder, type H264Encoder } from './h264Encoder';

for (const weight of ['500Medium', '600SemiBold']) {
  const fontPath = require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
  GlobalFonts.registerFromPath(fontPath, `Inter_${weight}`);
}

/**
 * Encodes the desktop scene with ffmpeg, whose command line cannot reconfigure a running encoder.
 * A key frame therefore starts a new process, and the bitrate is met at constant quality by
 * skipping captures.
 */
export function createFfmpegFrameSource(): FrameSource {
  const scene = createDesktopScene((widthPx, heightPx) => createCanvas(widthPx, heightPx));
  const pacer = createFramePacer();
  let config: StreamConfig | null = null;
  let encoder: H264Encoder | null = null;

  function closeEncoder(): void {
    encoder?.close();
    encoder = null;
  }

  return {
    get hasChanged() {
      return scene.hasChanged && pacer.isFrameAllowed;
    },
    configure(nextConfig) {
      closeEncoder();
      config = nextConfig;
      scene.resize(config.widthPx, config.heightPx);
    },
    async encodeFrame({ isKeyFrame, bitrateBps }) {
      if (!config) throw new Error('encodeFrame() was called before configure()');
      if (isKeyFrame) closeEncoder();
      encoder ??= createH264Encoder(config);
      const accessUnit = await encoder.encodePixels(scene.paint().data());
      // Pacing a key frame would freeze the picture right after it appears.
      if (!isKeyFrame) pacer.recordFrame(accessUnit.length, bitrateBps);
      return accessUnit;
    },
    applyInput: scene.applyInput,
    close: closeEncoder,
  };
}
