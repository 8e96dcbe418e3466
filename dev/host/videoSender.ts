import { getTimeUs } from '@/domain/protocol/clock';
import type { MessageChannel } from '@/domain/protocol/messageChannel';
import { encodeFrame, type FrameAck } from '@/domain/protocol/videoMessages';

import type { DisplayMode } from './displayMode';
import type { HostContext } from './hostContext';
import type { FlowControl, FrameSource } from './types';

/** A decoder that holds frames shows the desktop's last change only once more frames follow it. */
const MAX_REPEAT_COUNT = 4;

/** One mode on one connection. */
interface Stream {
  channel: MessageChannel;
  mode: DisplayMode;
  flowControl: FlowControl;
  isConfigured: boolean;
  isKeyFrameDue: boolean;
  isRepeatDue: boolean;
  /** Frames sent since the last key frame or change of the desktop. */
  repeatCount: number;
}

/** Captures a display at its frame rate while flow control allows. It outlives each connection. */
export class VideoSender {
  private stream: Stream | null = null;
  private nextFrameId = 0;
  private isEncoding = false;
  private tickTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly source: FrameSource,
    private readonly context: HostContext,
  ) {}

  /** Sends `streamConfig` and a key frame, then a frame for each change. */
  start(channel: MessageChannel, mode: DisplayMode): void {
    this.stop();
    const { config, maxBitrateBps } = mode;
    const flowControl = this.context.createFlowControl({ fps: config.fps, maxBitrateBps });
    this.stream = {
      channel,
      mode,
      flowControl,
      isConfigured: false,
      isKeyFrameDue: true,
      isRepeatDue: false,
      repeatCount: 0,
    };
    channel.sendControl({ type: 'streamConfig', body: config });
    this.runTick(performance.now(), 1000 / config.fps);
  }

  stop(): void {
    clearTimeout(this.tickTimer);
    this.stream = null;
  }

  recordAck({ frameId, outcome }: FrameAck): void {
    const { stream } = this;
    if (!stream) return;
    stream.flowControl.recordAck(frameId, outcome);
    if (outcome === 'pending' && stream.repeatCount < MAX_REPEAT_COUNT) stream.isRepeatDue = true;
  }

  requestKeyFrame(): void {
    if (this.stream) this.stream.isKeyFrameDue = true;
  }

  /** Schedules from `dueTimeMs`, not from now, so that whole-millisecond timers keep the rate. */
  private runTick(dueTimeMs: number, intervalMs: number): void {
    const timeMs = performance.now();
    const nextDueTimeMs = Math.max(dueTimeMs + intervalMs, timeMs);
    this.tickTimer = setTimeout(
      () => this.runTick(nextDueTimeMs, intervalMs),
      Math.ceil(nextDueTimeMs - timeMs),
    );
    if (this.stream && this.shouldCapture(this.stream)) void this.sendFrame(this.stream);
  }

  private get hasDesktopChanged(): boolean {
    return this.source.hasChanged && !this.context.settings.isDesktopStatic;
  }

  private shouldCapture({ flowControl, isKeyFrameDue, isRepeatDue }: Stream): boolean {
    const { status } = this.context.settings;
    if (this.isEncoding || !status.isCapturePermitted || !flowControl.canSendFrame) return false;
    return isKeyFrameDue || isRepeatDue || this.hasDesktopChanged;
  }

  private async sendFrame(stream: Stream): Promise<void> {
    // Deferred to here, because the source may still be encoding when the mode changes.
    if (!stream.isConfigured) this.source.configure(stream.mode.config);
    stream.isConfigured = true;
    const isKeyFrame = stream.isKeyFrameDue;
    stream.isKeyFrameDue = false;
    stream.isRepeatDue = false;
    stream.repeatCount = isKeyFrame || this.hasDesktopChanged ? 0 : stream.repeatCount + 1;

    const captureTimeUs = getTimeUs();
    const data = await this.encodeFrame(stream, isKeyFrame);
    if (!data || stream !== this.stream) return;

    const frameId = this.nextFrameId++;
    stream.flowControl.recordSentFrame(frameId, data.length, isKeyFrame);
    for (const message of encodeFrame({ frameId, captureTimeUs, isKeyFrame, data })) {
      stream.channel.sendPlaintext(message);
    }
  }

  /** Returns null if the source failed. The next tick then tries again with a key frame. */
  private async encodeFrame(stream: Stream, isKeyFrame: boolean): Promise<Uint8Array | null> {
    this.isEncoding = true;
    try {
      const bitrateBps = Math.round(stream.flowControl.bitrateBps);
      return await this.source.encodeFrame({ isKeyFrame, bitrateBps });
    } catch (error) {
      // Closing the source rejects its pending call, which is no fault.
      if (stream === this.stream) console.error('encodeFrame failed:', error);
      stream.isConfigured = false;
      stream.isKeyFrameDue = true;
      return null;
    } finally {
      this.isEncoding = false;
    }
  }
}
