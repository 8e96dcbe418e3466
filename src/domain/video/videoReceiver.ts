import { createEmitter, type Subscribable } from '../events';

import { DecoderFeed, type VideoLink } from './decoderFeed';
import type { VideoDecoder } from './types';

interface VideoReceiverEvents {
  /** The first frame since `attach` was decoded. */
  pictureShown(): void;
  /** The decoder rejected the `StreamConfig`, or keeps failing on it. */
  unsupported(detail: string): void;
}

export interface VideoReceiver extends Subscribable<VideoReceiverEvents> {
  /** The total over all links. It never decreases. */
  readonly decodedFrameCount: number;
  /** Call in the link's `accepted` listener. Replaces any earlier link. */
  attach(link: VideoLink): void;
  /** Stops listening to the link and releases the decoder. */
  detach(): void;
}

export function createVideoReceiver(decoder: VideoDecoder): VideoReceiver {
  const emitter = createEmitter<VideoReceiverEvents>();
  let feed: DecoderFeed | null = null;
  let decodedFrameCount = 0;

  return {
    on: emitter.on,
    get decodedFrameCount() {
      return decodedFrameCount;
    },
    attach(link) {
      feed?.stop();
      const firstFrameNumber = decodedFrameCount + 1;
      feed = new DecoderFeed(link, decoder, {
        onFrameDecoded() {
          decodedFrameCount += 1;
          if (decodedFrameCount === firstFrameNumber) emitter.emit('pictureShown');
        },
        onUnsupported: (detail) => emitter.emit('unsupported', detail),
      });
    },
    detach() {
      if (!feed) return;
      feed.stop();
      feed = null;
      decoder.release();
    },
  };
}
