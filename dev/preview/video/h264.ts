import { REFERENCE_SIZE } from '../../desktop/layout';

/** Constrained Baseline, which has no B-frames, at level 5.2. */
const CODEC = 'avc1.42E034';

export function createEncoderConfig(width: number, height: number): VideoEncoderConfig {
  return { codec: CODEC, width, height, avc: { format: 'annexb' }, latencyMode: 'realtime' };
}

/** A config without `description` selects Annex B. Hardware decoders may hold frames back. */
export const DECODER_CONFIG: VideoDecoderConfig = {
  codec: CODEC,
  optimizeForLatency: true,
  hardwareAcceleration: 'prefer-software',
};

export async function isH264Supported(): Promise<boolean> {
  if (!('VideoEncoder' in window && 'VideoDecoder' in window)) return false;
  const results = await Promise.all([
    VideoEncoder.isConfigSupported(
      createEncoderConfig(REFERENCE_SIZE.width, REFERENCE_SIZE.height),
    ),
    VideoDecoder.isConfigSupported(DECODER_CONFIG),
  ]);
  return results.every((result) => result.supported);
}
