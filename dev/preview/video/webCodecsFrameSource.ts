import type { InputEvent } from '@/domain/input/inputEvent';
import type { StreamConfig } from '@/domain/video/types';

import { createDesktopScene } from '../../desktop/desktopScene';
import type { FrameSource } from '../../host/types';

import { createEncoderConfig } from './h264';

/** Reconfiguring restarts rate control, so smaller changes of the requested bitrate are ignored. */
const MIN_BITRATE_CHANGE_RATIO = 0.3;

/** Encodes the desktop scene with the browser's H.264 encoder. */
export class WebCodecsFrameSource implements FrameSource {
  readonly scene = createDesktopScene(
    (widthPx, heightPx) => new OffscreenCanvas(widthPx, heightPx),
  );
  private encoder: VideoEncoder | null = null;
  private config: StreamConfig | null = null;
  private bitrateBps = 0;
  private accessUnit: Uint8Array | null = null;

  get hasChanged(): boolean {
    return this.scene.hasChanged;
  }

  configure(config: StreamConfig): void {
    this.config = config;
    this.bitrateBps = 0;
    this.scene.resize(config.widthPx, config.heightPx);
  }

  async encodeFrame(request: { isKeyFrame: boolean; bitrateBps: number }): Promise<Uint8Array> {
    const encoder = this.prepareEncoder(request.bitrateBps);
    const timestamp = Math.round(performance.now() * 1000);
    const frame = new VideoFrame(this.scene.paint(), { timestamp, alpha: 'discard' });
    this.accessUnit = null;
    encoder.encode(frame, { keyFrame: request.isKeyFrame });
    frame.close();
    await encoder.flush();
    // A real-time encoder may drop a frame to keep its bitrate.
    return this.accessUnit ?? this.encodeFrame(request);
  }

  applyInput(event: InputEvent): void {
    this.scene.applyInput(event);
  }

  close(): void {
    if (this.encoder?.state === 'configured') this.encoder.close();
  }

  private prepareEncoder(bitrateBps: number): VideoEncoder {
    if (!this.config) throw new Error('encodeFrame() was called before configure()');
    // The browser closes a codec that has been idle in a background tab.
    if (this.encoder?.state !== 'configured') {
      this.encoder = new VideoEncoder({
        output: (chunk) => {
          this.accessUnit = new Uint8Array(chunk.byteLength);
          chunk.copyTo(this.accessUnit);
        },
        error: (error) => console.warn(`The H.264 encoder closed: ${error.message}`),
      });
      this.bitrateBps = 0;
    }
    if (Math.abs(bitrateBps - this.bitrateBps) > this.bitrateBps * MIN_BITRATE_CHANGE_RATIO) {
      const { widthPx, heightPx, fps } = this.config;
      this.bitrateBps = Math.round(bitrateBps);
      this.encoder.configure({
        ...createEncoderConfig(widthPx, heightPx),
        bitrate: this.bitrateBps,
        framerate: fps,
      });
    }
    return this.encoder;
  }
}
