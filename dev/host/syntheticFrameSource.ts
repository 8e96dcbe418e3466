import type { FrameSource } from './types';

const SMALL_FRAME_BYTE_COUNT = 256;
const START_CODE = [0, 0, 0, 1];
/** H.264 NAL unit headers: SPS, PPS and an IDR slice; a non-IDR slice. */
const KEY_FRAME_HEADER = [0x67, 0x68, 0x65].flatMap((header) => [...START_CODE, header, 0xff]);
const DELTA_FRAME_HEADER = [...START_CODE, 0x41];
const FILLER_BYTE = 0xa5;

type FrameSizer = (request: { isKeyFrame: boolean; bitrateBps: number; fps: number }) => number;

/**
 * Returns an always-changing source whose frames have Annex B structure and no picture.
 * `getFrameByteCount` must return at least 18. By default frames are small, which keeps tests fast.
 */
export function createSyntheticFrameSource(
  getFrameByteCount: FrameSizer = () => SMALL_FRAME_BYTE_COUNT,
): FrameSource {
  let fps = 0;
  return {
    hasChanged: true,
    configure(config) {
      fps = config.fps;
    },
    encodeFrame(request) {
      const data = new Uint8Array(getFrameByteCount({ ...request, fps })).fill(FILLER_BYTE);
      data.set(request.isKeyFrame ? KEY_FRAME_HEADER : DELTA_FRAME_HEADER);
      return Promise.resolve(data);
    },
    applyInput() {},
    close() {},
  };
}
