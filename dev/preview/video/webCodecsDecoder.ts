import { createEmitter } from '@/domain/events';
import type {
  DecoderCapability,
  StreamConfig,
  VideoDecoder as AppVideoDecoder,
  VideoDecoderEvents,
  VideoFrame as EncodedFrame,
} from '@/domain/video/types';

import { DECODER_CONFIG } from './h264';

const MAX_QUEUED_FRAME_COUNT = 8;

/** Low, because the same page also encodes the stream in software. */
const CAPABILITY: DecoderCapability = {
  codec: 'h264',
  maxWidthPx: 2560,
  maxHeightPx: 2560,
  maxPixelsPerSecond: 1480 * 924 * 60,
};

/** Decodes H.264 with WebCodecs onto the canvas of the mounted video surface. */
export class WebCodecsDecoder implements AppVideoDecoder {
  private readonly emitter = createEmitter<VideoDecoderEvents>();
  readonly on = this.emitter.on;
  private canvas: HTMLCanvasElement | null = null;
  /** Created at a key frame. */
  private decoder: VideoDecoder | null = null;

  get hasSurface(): boolean {
    return this.canvas !== null;
  }

  async getCapabilities(): Promise<DecoderCapability[]> {
    return [CAPABILITY];
  }

  configure({ codec }: StreamConfig): void {
    this.release();
    if (codec !== CAPABILITY.codec) {
      this.emitter.emit('configRejected', `The preview cannot decode codec ${codec}`);
    }
  }

  decode({ frameId, isKeyFrame, data }: EncodedFrame): boolean {
    if (!this.canvas) return false;
    if (isKeyFrame) this.decoder ??= this.createDecoder();
    if (!this.decoder || this.decoder.decodeQueueSize >= MAX_QUEUED_FRAME_COUNT) return false;
    try {
      const type = isKeyFrame ? 'key' : 'delta';
      // The timestamp carries the frame ID to the output callback.
      this.decoder.decode(new EncodedVideoChunk({ type, timestamp: frameId, data }));
      return true;
    } catch (error) {
      this.reportFailure(error);
      return false;
    }
  }

  release(): void {
    if (this.decoder?.state === 'configured') this.decoder.close();
    this.decoder = null;
  }

  setSurface(canvas: HTMLCanvasElement | null): void {
    this.release();
    this.canvas = canvas;
    this.emitter.emit('surfaceChanged', this.hasSurface);
  }

  private createDecoder(): VideoDecoder {
    const decoder = new VideoDecoder({
      output: (frame) => this.presentFrame(frame),
      error: (error) => this.reportFailure(error),
    });
    decoder.configure(DECODER_CONFIG);
    return decoder;
  }

  private presentFrame(frame: VideoFrame): void {
    const { canvas } = this;
    const { displayWidth, displayHeight, timestamp: frameId } = frame;
    if (canvas && (canvas.width !== displayWidth || canvas.height !== displayHeight)) {
      canvas.width = displayWidth;
      canvas.height = displayHeight;
    }
    canvas?.getContext('2d', { alpha: false })?.drawImage(frame, 0, 0);
    frame.close();
    this.emitter.emit('frameDecoded', frameId);
  }

  private reportFailure(error: unknown): void {
    this.release();
    this.emitter.emit('decodeFailed', String(error));
  }
}
