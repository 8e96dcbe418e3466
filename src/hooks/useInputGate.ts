import { useLayoutEffect, useState } from 'react';

import { InputGate } from '@/domain/input/inputGate';
import { EMPTY_RECT, type Rect, type Size } from '@/domain/input/pictureMapping';
import { createSubscriptions } from '@/domain/subscriptions';
import { useStores } from '@/providers/StoresProvider';

import { usePipelineSettings } from './usePipelineSettings';

export interface InputGateOptions {
  viewSizeDp: Size;
  /** Null before a picture. */
  pictureRectDp: Rect | null;
  isInputSwitchOn: boolean;
  /** The overlay, a sheet or an interruption message covers the picture. */
  isCovered: boolean;
  /** A three-finger tap or an edge swipe. */
  onOverlayGesture(): void;
  /** A free user pressed or drew on the picture. Called for every such press. */
  onLockedInput(): void;
}

/** Returns Display's gate. It follows the stores directly, so a release never waits for a render. */
export function useInputGate(options: InputGateOptions): InputGate {
  const { isInputSwitchOn, isCovered, onOverlayGesture, onLockedInput } = options;
  const { session, entitlement, sessionController } = useStores();
  const [gate] = useState(() => new InputGate((events) => sessionController.sendInput(events)));

  usePipelineSettings(gate.pipeline, {
    viewWidthDp: options.viewSizeDp.width,
    pictureRectDp: options.pictureRectDp ?? EMPTY_RECT,
  });

  useLayoutEffect(() => {
    function updateConditions(): void {
      gate.setConditions({
        isPro: entitlement.getState().isPro,
        isStreaming: session.getState().session.state === 'streaming',
        isInputSwitchOn,
        isCovered,
      });
    }
    updateConditions();
    const subscriptions = createSubscriptions(
      entitlement.subscribe(updateConditions),
      session.subscribe(updateConditions),
      sessionController.on('inputInterrupted', () => gate.pipeline.release()),
    );
    return subscriptions.clear;
  }, [gate, entitlement, session, sessionController, isInputSwitchOn, isCovered]);

  useLayoutEffect(() => gate.on('overlayGesture', onOverlayGesture), [gate, onOverlayGesture]);
  useLayoutEffect(() => gate.on('lockedInput', onLockedInput), [gate, onLockedInput]);

  return gate;
}
