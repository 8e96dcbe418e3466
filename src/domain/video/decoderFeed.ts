import type { HostLink } from '../protocol/types';
import { createSubscriptions, type Subscriptions } from '../subscriptions';

import { DecodeQueue } from './decodeQueue';
import { KeyFrameRequester } from './keyFrameRequester';
import type { StreamConfig, VideoDecoder, VideoFrame } from './types';

const MAX_CONSECUTIVE_FAILURE_COUNT = 5;
/** A decoder that accepts no frame, and has produced none for this long, is restarted. */
const HUNG_DECODER_TIMEOUT_MS = 2000;

export type VideoLink = Pick<HostLink, 'on' | 'acknowledgeFrame' | 'requestKeyFrame'>;

interface FeedListener {
  onFrameDecoded(): void;
  onUnsupported(detail: string): void;
}

/** Feeds one link's frames to the decoder, and skips to a key frame whenever one was lost. */
export class DecoderFeed {
  private readonly queue: DecodeQueue;
  private readonly requester: KeyFrameRequester;
  private readonly subscriptions: Subscriptions;
  /** Null before the first `streamConfig`, and after the decoder proved unable to play it. */
  private config: StreamConfig | null = null;
  private isAwaitingKeyFrame = true;
  private failureCount = 0;

  constructor(
    private readonly link: VideoLink,
    private readonly decoder: VideoDecoder,
    private readonly listener: FeedListener,
  ) {
    this.queue = new DecodeQueue((frame, outcome) => link.acknowledgeFrame(frame, outcome));
    this.requester = new KeyFrameRequester(() => link.requestKeyFrame());
    this.subscriptions = createSubscriptions(
      link.on('streamConfig', (config) => this.applyConfig(config)),
      link.on('videoFrame', (frame) => this.receiveFrame(frame)),
      decoder.on('frameDecoded', (frameId) => this.completeFrame(frameId)),
      decoder.on('surfaceChanged', () => this.restartAtKeyFrame()),
      decoder.on('decodeFailed', (detail) => this.handleFailure(detail)),
      decoder.on('configRejected', (detail) => this.reportUnsupported(detail)),
    );
  }

  stop(): void {
    this.subscriptions.clear();
    this.queue.stop();
    this.requester.stop();
  }

  private applyConfig(config: StreamConfig): void {
    this.config = config;
    this.failureCount = 0;
    this.isAwaitingKeyFrame = true;
    this.queue.discardFrames();
    // The host follows every streamConfig with a key frame.
    this.requester.cancelDeferredRequest();
    this.decoder.configure(config);
  }

  private receiveFrame(frame: VideoFrame): void {
    const isDecodable = this.config !== null && (frame.isKeyFrame || !this.isAwaitingKeyFrame);
    // After a skip, a slow decoder first works off its backlog, or the delay would stay.
    const isBehind = this.queue.isBackedUp || (this.isAwaitingKeyFrame && this.queue.isDraining);
    if (isDecodable && !isBehind && this.decoder.decode(frame)) {
      this.queue.addFrame(frame);
      this.isAwaitingKeyFrame = false;
      this.requester.cancelDeferredRequest();
      return;
    }
    this.link.acknowledgeFrame(frame, 'discarded');
    if (this.config && isDecodable && this.queue.blockedMs > HUNG_DECODER_TIMEOUT_MS) {
      this.decoder.configure(this.config);
      this.handleFailure(`no output for ${HUNG_DECODER_TIMEOUT_MS} ms`);
    } else {
      this.skipToKeyFrame();
    }
  }

  private completeFrame(frameId: number): void {
    if (!this.queue.completeFrame(frameId)) return;
    this.failureCount = 0;
    this.listener.onFrameDecoded();
  }

  private handleFailure(detail: string): void {
    this.failureCount += 1;
    if (this.failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) this.restartAtKeyFrame();
    else this.reportUnsupported(`${this.failureCount} consecutive decoder failures: ${detail}`);
  }

  private reportUnsupported(detail: string): void {
    if (!this.config) return;
    this.config = null;
    this.restartAtKeyFrame();
    this.listener.onUnsupported(detail);
  }

  /** Call when the decoder has dropped its frames. */
  private restartAtKeyFrame(): void {
    this.queue.discardFrames();
    this.skipToKeyFrame();
  }

  private skipToKeyFrame(): void {
    this.isAwaitingKeyFrame = true;
    if (this.config && this.decoder.hasSurface) this.requester.requestKeyFrame();
    else this.requester.cancelDeferredRequest();
  }
}
