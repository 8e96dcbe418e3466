import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { InputEventSource } from '@/domain/input/inputEvent';
import { computeLean, type Lean } from '@/domain/input/tilt';

interface HoverPose extends Lean {
  /** 0–1 across the picture. */
  x: number;
  y: number;
  isEraser: boolean;
}

/** Returns the pose of the hovering pen, or null. It changes without a React render. */
export function useHoverPose(source: InputEventSource): SharedValue<HoverPose | null> {
  const pose = useSharedValue<HoverPose | null>(null);

  useEffect(() => {
    // Each `set` crosses to the UI thread, so the samples of a stroke must not repeat the null.
    let isShown = false;
    return source.on('events', (events) => {
      const event = events.findLast(({ type }) => type === 'pen');
      if (!event) return;
      const { phase, x, y, toolType } = event;
      if (phase === 'hover') {
        pose.set({ x, y, isEraser: toolType === 'eraser', ...computeLean(event) });
      } else if (isShown) pose.set(null);
      isShown = phase === 'hover';
    });
  }, [source, pose]);

  return pose;
}
