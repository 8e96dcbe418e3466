import { hex } from '@scure/base';

import type { FrameSource } from './types';

const SMALL_FRAME_BYTE_COUNT = 256;
const FILLER_BYTE = 0xa5;

/** An H.264 SPS that declares zero reorder frames, a PPS, and the start of an IDR slice. */
const KEY_FRAME_HEADER = hex.decode(
  '000000016742c02ad900780227e5c044000003000400000301e23c60c920' +
    '0000000168cb83cb20' +
    '0000000165888404',
);
/** The start of a P slice. */
const DELTA_FRAME_HEADER = hex.decode('00000001419a381f');

type FrameSizer = (request: { isKeyFrame: boolean; bitrateBps: number; fps: number }) => number;

/**
 * Returns an always-changing source whose frames have H.264 headers and no picture. By default the
 * frames are small, which keeps tests fast.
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
      const header = request.isKeyFrame ? KEY_FRAME_HEADER : DELTA_FRAME_HEADER;
      const byteCount = Math.max(header.length, Math.round(getFrameByteCount({ ...request, fps })));
      const data = new Uint8Array(byteCount).fill(FILLER_BYTE);
      data.set(header);
      return Promise.resolve(data);
    },
    applyInput() {},
    close() {},
  };
}
