import { createEmitter } from '@/domain/events';
import { MAX_SIDE_PX } from '@/domain/protocol/constants';
import type { DecoderCapability, VideoDecoder, VideoDecoderEvents } from '@/domain/video/types';

import { displaySurfaceModule } from '../../modules/display-surface/displaySurfaceModule';

/** Reports the first decoder of each codec. HEVC is optional, so it is offered only in hardware. */
async function getCapabilities(): Promise<DecoderCapability[]> {
  const decoders = await displaySurfaceModule.getDecoders();
  return [
    decoders.find(({ codec }) => codec === 'h264'),
    decoders.find(({ codec, isHardwareAccelerated }) => codec === 'hevc' && isHardwareAccelerated),
  ]
    .filter((decoder) => decoder !== undefined)
    .map(({ codec, maxWidthPx, maxHeightPx, maxPixelsPerSecond }) => ({
      codec,
      maxWidthPx: Math.min(maxWidthPx, MAX_SIDE_PX),
      maxHeightPx: Math.min(maxHeightPx, MAX_SIDE_PX),
      maxPixelsPerSecond,
    }));
}

/** Returns the `VideoDecoder` on MediaCodec. It listens for the life of the app. */
export function createVideoDecoder(): VideoDecoder {
  const emitter = createEmitter<VideoDecoderEvents>();
  let hasSurface = false;
  // Events of an earlier config can already be queued for JavaScript, and frame ids repeat.
  let currentConfigId = 0;

  displaySurfaceModule.addListener('onSurfaceChanged', (event) => {
    hasSurface = event.hasSurface;
    emitter.emit('surfaceChanged', hasSurface);
  });
  displaySurfaceModule.addListener('onFrameDecoded', ({ configId, frameId }) => {
    if (configId === currentConfigId) emitter.emit('frameDecoded', frameId);
  });
  displaySurfaceModule.addListener('onDecodeFailed', ({ configId, detail }) => {
    if (configId === currentConfigId) emitter.emit('decodeFailed', detail);
  });
  displaySurfaceModule.addListener('onConfigRejected', ({ configId, detail }) => {
    if (configId === currentConfigId) emitter.emit('configRejected', detail);
  });

  return {
    on: emitter.on,
    get hasSurface() {
      return hasSurface;
    },
    getCapabilities,
    configure({ codec, widthPx, heightPx, fps }) {
      currentConfigId += 1;
      displaySurfaceModule.configure(currentConfigId, codec, widthPx, heightPx, Math.ceil(fps));
    },
    decode: ({ frameId, isKeyFrame, data }) =>
      hasSurface && displaySurfaceModule.decode(frameId, isKeyFrame, data),
    release() {
      currentConfigId += 1;
      displaySurfaceModule.releaseCodec();
    },
  };
}
