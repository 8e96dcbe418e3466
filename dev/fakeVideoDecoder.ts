import { createEmitter } from '@/domain/events';
import type {
  DecoderCapability,
  StreamConfig,
  VideoDecoder,
  VideoDecoderEvents,
  VideoFrame,
} from '@/domain/video/types';

const INPUT_QUEUE_CAPACITY = 16;
const CAPABILITIES: DecoderCapability[] = [
  { codec: 'h264', maxWidthPx: 4096, maxHeightPx: 4096, maxPixelsPerSecond: 3840 * 2160 * 60 },
];

/** Outputs frames in order without looking at their bytes. It starts without a surface. */
export class FakeVideoDecoder implements VideoDecoder {
  private readonly emitter = createEmitter<VideoDecoderEvents>();
  readonly on = this.emitter.on;
  hasSurface = false;
  /** Null before `configure` and after `release`. */
  config: StreamConfig | null = null;
  readonly decodedFrames: VideoFrame[] = [];

  private decodeTimeMs = 0;
  private heldFrameCount = 0;
  private isFailing = false;
  private isRejectingConfigs = false;
  private queue: VideoFrame[] = [];
  private frameInProgress: VideoFrame | null = null;

  getCapabilities(): Promise<DecoderCapability[]> {
    return Promise.resolve(CAPABILITIES);
  }

  configure(config: StreamConfig): void {
    this.dropQueuedFrames();
    this.config = config;
    if (!this.isRejectingConfigs) return;
    void Promise.resolve().then(() =>
      this.emitter.emit('configRejected', 'isRejectingConfigs is true'),
    );
  }

  decode(frame: VideoFrame): boolean {
    if (!this.hasSurface || !this.config || this.isRejectingConfigs) return false;
    if (this.queue.length >= INPUT_QUEUE_CAPACITY) return false;
    this.queue.push(frame);
    this.startNextFrame();
    return true;
  }

  release(): void {
    this.dropQueuedFrames();
    this.config = null;
  }

  setSurface(hasSurface: boolean): void {
    this.hasSurface = hasSurface;
    this.dropQueuedFrames();
    this.emitter.emit('surfaceChanged', hasSurface);
  }

  /** Frames are decoded one at a time. 0 decodes in a microtask. */
  setDecodeTime(decodeTimeMs: number): void {
    this.decodeTimeMs = decodeTimeMs;
  }

  /** Outputs a frame only once `heldFrameCount` later frames are queued, as some hardware does. */
  setHeldFrameCount(heldFrameCount: number): void {
    this.heldFrameCount = heldFrameCount;
  }

  /** True answers every frame with `decodeFailed`. */
  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }

  /** True answers every `configure` with `configRejected`. */
  setRejectingConfigs(isRejectingConfigs: boolean): void {
    this.isRejectingConfigs = isRejectingConfigs;
  }

  private dropQueuedFrames(): void {
    this.queue = [];
    this.frameInProgress = null;
  }

  private startNextFrame(): void {
    const frame = this.queue[0];
    if (!frame || this.frameInProgress || this.queue.length <= this.heldFrameCount) return;
    this.frameInProgress = frame;
    if (this.decodeTimeMs > 0) setTimeout(() => this.finishFrame(frame), this.decodeTimeMs);
    else void Promise.resolve().then(() => this.finishFrame(frame));
  }

  private finishFrame(frame: VideoFrame): void {
    if (frame !== this.frameInProgress) return;
    if (this.isFailing) {
      this.dropQueuedFrames();
      this.emitter.emit('decodeFailed', 'isFailing is true');
      return;
    }
    this.queue.shift();
    this.frameInProgress = null;
    this.decodedFrames.push(frame);
    this.emitter.emit('frameDecoded', frame.frameId);
    this.startNextFrame();
  }
}
