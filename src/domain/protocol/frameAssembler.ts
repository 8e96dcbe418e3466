import type { VideoFrame } from '../video/types';

import { createViolation } from './linkError';
import type { FrameStart } from './videoMessages';

/** Joins fragments into frames. It holds at most one frame, and copies each byte at most once. */
export class FrameAssembler {
  private partialFrame: VideoFrame | null = null;
  private filledByteCount = 0;

  get isAssembling(): boolean {
    return this.partialFrame !== null;
  }

  /** Returns the frame if `start` holds all of it. */
  startFrame(start: FrameStart): VideoFrame | null {
    if (this.partialFrame) {
      throw createViolation(`frameStart interrupts frame ${this.partialFrame.frameId}`);
    }
    const { frameId, captureTimeUs, isKeyFrame, byteCount, fragment } = start;
    if (fragment.length === byteCount) {
      return { frameId, captureTimeUs, isKeyFrame, data: fragment };
    }
    this.partialFrame = { frameId, captureTimeUs, isKeyFrame, data: new Uint8Array(byteCount) };
    this.filledByteCount = 0;
    return this.continueFrame(fragment);
  }

  /** Returns the frame if `fragment` completes it. */
  continueFrame(fragment: Uint8Array): VideoFrame | null {
    const frame = this.partialFrame;
    if (!frame) throw createViolation('frameContinuation has no frameStart');
    if (this.filledByteCount + fragment.length > frame.data.length) {
      throw createViolation(`frame ${frame.frameId} exceeds its byteCount ${frame.data.length}`);
    }
    frame.data.set(fragment, this.filledByteCount);
    this.filledByteCount += fragment.length;
    if (this.filledByteCount < frame.data.length) return null;
    this.partialFrame = null;
    return frame;
  }
}
