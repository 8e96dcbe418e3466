import type { Subscribable } from '../events';

export type VideoCodec = 'h264' | 'hevc';

export interface StreamConfig {
  codec: VideoCodec;
  widthPx: number;
  heightPx: number;
  fps: number;
}

export interface VideoFrame {
  frameId: number;
  /** On the host's monotonic clock. */
  captureTimeUs: number;
  isKeyFrame: boolean;
  /** One access unit in Annex B format. It can be a view with a nonzero `byteOffset`. */
  data: Uint8Array;
}

export interface DecoderCapability {
  codec: VideoCodec;
  maxWidthPx: number;
  maxHeightPx: number;
  /** The sustained rate, which can be far below `maxWidthPx` × `maxHeightPx` × 60. */
  maxPixelsPerSecond: number;
}

export interface VideoDecoderEvents {
  /** The surface was created or destroyed. Either way the decoder drops its queued frames. */
  surfaceChanged(hasSurface: boolean): void;
  /** The frame's output buffer was released to the surface. */
  frameDecoded(frameId: number): void;
  /** The decoder failed, dropped its queued frames, and starts again at the next key frame. */
  decodeFailed(detail: string): void;
  /** No decoder accepts the current `StreamConfig`. */
  configRejected(detail: string): void;
}

/** Decodes to the surface of the mounted video view. */
export interface VideoDecoder extends Subscribable<VideoDecoderEvents> {
  readonly hasSurface: boolean;
  getCapabilities(): Promise<DecoderCapability[]>;
  /** Drops queued frames. Legal without a surface. The next frame must be a key frame. */
  configure(config: StreamConfig): void;
  /** Returns false, and drops `frame`, if there is no surface or the input queue is full. */
  decode(frame: VideoFrame): boolean;
  /** Frees the codec until the next `configure`. The surface keeps its last picture. */
  release(): void;
}
