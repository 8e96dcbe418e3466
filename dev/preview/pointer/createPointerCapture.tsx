import { type ComponentType, type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { PointerCaptureProps } from '@/services/types';

import { capturePointers } from './capturePointers';
import type { MouseEmulation } from './pointerReading';

const TARGET_STYLE: CSSProperties = { position: 'absolute', inset: 0, touchAction: 'none' };

/** Returns the browser's counterpart of the Kotlin capture view. It reads `emulation` at each event. */
export function createPointerCapture(
  emulation: MouseEmulation,
): ComponentType<PointerCaptureProps> {
  return function PointerCapture({ style, testID, onBatch }) {
    const targetRef = useRef<HTMLDivElement>(null);
    const handleBatch = useEffectEvent(onBatch);
    useEffect(() => {
      const controller = new AbortController();
      const target = targetRef.current;
      if (target) {
        capturePointers(target, emulation, (batch) => handleBatch(batch), controller.signal);
      }
      return () => controller.abort();
    }, []);
    return (
      <View style={style} testID={testID}>
        <div ref={targetRef} style={TARGET_STYLE} />
      </View>
    );
  };
}
