import assert from 'node:assert/strict';

import type { VideoFrame } from '@/domain/video/types';

import {
  type CheckContext,
  DECODER_LIMITS,
  getMessageBodies,
  NotObservedError,
  REPLY_TIMEOUT_MS,
  type Rule,
} from './checkContext';
import { isBSlice, NAL_TYPES, type NalUnit, readReorderFrameCount, splitNalUnits } from './h264';
import { sleepFor } from './timers';

const MAX_WINDOW_FRAME_COUNT = 8;
const WITHHOLD_ACKS_MS = 1000;
const MAX_CLOCK_DIFFERENCE_US = 10_000_000;

function hasNalType(units: NalUnit[], type: number): boolean {
  return units.some((unit) => unit.type === type);
}

/** Returns a check that fails at the first recorded frame for which `isValid` is false. */
function checkEachFrame(
  problem: string,
  isValid: (units: NalUnit[], frame: VideoFrame) => boolean,
): Rule['check'] {
  return async (context: CheckContext) => {
    for (const frame of (await context.getRecording()).frames) {
      assert(isValid(splitNalUnits(frame.data), frame), `frame ${frame.frameId} ${problem}`);
    }
  };
}

export const videoRules: Rule[] = [
  {
    id: 'stream-start',
    description: 'Follows sessionAccepted with streamConfig and a key frame',
    isPrerequisite: true,
    async check(context) {
      const { frames } = await context.getRecording();
      assert(frames[0]?.isKeyFrame, 'the first frame is not a key frame');
    },
  },
  {
    id: 'decoder-limits',
    description: 'Stays within the codec, size and pixel rate of the decoder in hello',
    async check(context) {
      const { codec, maxWidthPx, maxHeightPx, maxPixelsPerSecond } = DECODER_LIMITS;
      for (const config of getMessageBodies(await context.getRecording(), 'streamConfig')) {
        const { widthPx, heightPx, fps } = config;
        assert(
          config.codec === codec &&
            widthPx <= maxWidthPx &&
            heightPx <= maxHeightPx &&
            widthPx * heightPx * fps <= maxPixelsPerSecond,
          `${JSON.stringify(config)} exceeds ${JSON.stringify(DECODER_LIMITS)}`,
        );
      }
    },
  },
  {
    id: 'annex-b',
    description: 'Sends each frame in Annex B format',
    isPrerequisite: true,
    check: checkEachFrame('does not begin with a start code', (units) => units.length > 0),
  },
  {
    id: 'key-frame-flag',
    description: 'Marks exactly the IDR frames as key frames',
    check: checkEachFrame(
      'has an isKeyFrame flag that contradicts its slices',
      (units, frame) => hasNalType(units, NAL_TYPES.idrSlice) === frame.isKeyFrame,
    ),
  },
  {
    id: 'parameter-sets',
    description: 'Includes the SPS and PPS in each key frame',
    check: checkEachFrame(
      'lacks an SPS or a PPS',
      (units) =>
        !hasNalType(units, NAL_TYPES.idrSlice) ||
        (hasNalType(units, NAL_TYPES.sps) && hasNalType(units, NAL_TYPES.pps)),
    ),
  },
  {
    id: 'zero-reorder',
    description: 'Declares zero reorder frames in the VUI',
    check: checkEachFrame('has an SPS without max_num_reorder_frames = 0', (units) =>
      units.every((unit) => unit.type !== NAL_TYPES.sps || readReorderFrameCount(unit) === 0),
    ),
  },
  {
    id: 'no-b-frames',
    description: 'Sends no B-frames',
    check: checkEachFrame('has a B slice', (units) => !units.some(isBSlice)),
  },
  {
    id: 'frame-order',
    description: 'Increases frameId, and never decreases captureTimeUs',
    async check(context) {
      (await context.getRecording()).frames.reduce((previous, frame) => {
        assert(
          frame.frameId > previous.frameId && frame.captureTimeUs >= previous.captureTimeUs,
          `frame ${frame.frameId} is out of order after frame ${previous.frameId}`,
        );
        return frame;
      });
    },
  },
  {
    id: 'capture-clock',
    description: 'Stamps frames and pongs with the same clock',
    async check(context) {
      const recording = await context.getRecording();
      const [pong] = getMessageBodies(recording, 'pong');
      if (!pong) throw new NotObservedError('no pong arrived');
      for (const { frameId, captureTimeUs } of recording.frames) {
        assert(
          Math.abs(captureTimeUs - pong.timeUs) < MAX_CLOCK_DIFFERENCE_US,
          `frame ${frameId} has captureTimeUs ${captureTimeUs}, a pong has timeUs ${pong.timeUs}`,
        );
      }
    },
  },
  {
    id: 'no-periodic-key-frames',
    description: 'Sends a key frame only after streamConfig or keyFrameRequest',
    async check(context) {
      const recording = await context.getRecording();
      const keyFrameCount = recording.frames.filter((frame) => frame.isKeyFrame).length;
      const configCount = getMessageBodies(recording, 'streamConfig').length;
      assert(keyFrameCount <= configCount, `${keyFrameCount - configCount} unrequested key frames`);
    },
  },
  {
    id: 'key-frame-request',
    description: 'Answers keyFrameRequest with a key frame',
    async check(context) {
      const probe = await context.openStream();
      const frameCount = probe.frames.length;
      probe.link.requestKeyFrame();
      const hasKeyFrame = (): boolean =>
        probe.frames.slice(frameCount).some((frame) => frame.isKeyFrame);
      await probe.expectEvent(hasKeyFrame, REPLY_TIMEOUT_MS, 'no key frame');
    },
  },
  {
    id: 'frame-window',
    description: 'Leaves at most 8 frames unacknowledged, and resumes after their acks',
    async check(context) {
      if ((await context.getRecording()).frames.length <= MAX_WINDOW_FRAME_COUNT) {
        throw new NotObservedError('the desktop is static; play a video on the virtual display');
      }
      const probe = await context.openStream();
      const frameCount = probe.frames.length;
      probe.isAcknowledgingFrames = false;
      await sleepFor(WITHHOLD_ACKS_MS);
      const frames = probe.frames.slice(frameCount);
      assert(frames.length <= MAX_WINDOW_FRAME_COUNT, `${frames.length} frames had no ack`);

      for (const frame of frames) probe.link.acknowledgeFrame(frame, 'decoded');
      const hasResumed = (): boolean => probe.frames.length > frameCount + frames.length;
      await probe.expectEvent(hasResumed, REPLY_TIMEOUT_MS, 'no frame after the acks');
    },
  },
];
