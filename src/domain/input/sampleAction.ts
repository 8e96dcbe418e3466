import { MotionAction, type RawPointerSample } from './rawPointerSample';

/** What a sample means for its own pointer. */
export type SampleAction = 'down' | 'move' | 'up' | 'cancel' | 'hover' | 'hoverExit' | 'wheel';

const SAMPLE_ACTIONS: Record<number, SampleAction> = {
  [MotionAction.down]: 'down',
  [MotionAction.pointerDown]: 'down',
  [MotionAction.samsungButtonDown]: 'down',
  [MotionAction.move]: 'move',
  [MotionAction.samsungButtonMove]: 'move',
  [MotionAction.up]: 'up',
  [MotionAction.pointerUp]: 'up',
  [MotionAction.samsungButtonUp]: 'up',
  [MotionAction.cancel]: 'cancel',
  [MotionAction.samsungButtonCancel]: 'cancel',
  [MotionAction.hoverEnter]: 'hover',
  [MotionAction.hoverMove]: 'hover',
  [MotionAction.hoverExit]: 'hoverExit',
  [MotionAction.scroll]: 'wheel',
};

/**
 * Returns undefined for a sample that input does not use, such as `ACTION_BUTTON_PRESS`. A sample
 * with no finite position can only cancel its contact.
 */
export function getSampleAction(sample: RawPointerSample): SampleAction | undefined {
  const action = SAMPLE_ACTIONS[sample.action];
  if (!Number.isFinite(sample.xPx) || !Number.isFinite(sample.yPx)) {
    return action === 'up' || action === 'cancel' ? 'cancel' : undefined;
  }
  return action === 'up' && sample.isCanceled ? 'cancel' : action;
}
