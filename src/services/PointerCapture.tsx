import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react';

import {
  displaySurfaceModule,
  PointerCaptureView,
} from '../../modules/display-surface/displaySurfaceModule';

import type { PointerCaptureProps } from './types';

let lastCaptureId = 0;

function createCaptureId(): number {
  lastCaptureId += 1;
  return lastCaptureId;
}

/** Batches of all mounted views arrive as one module event, so each view picks out its own. */
export function PointerCapture({ style, testID, onBatch }: PointerCaptureProps): ReactElement {
  const [captureId] = useState(createCaptureId);
  const handleBatch = useEffectEvent(onBatch);

  // A layout effect subscribes before the view can receive its first touch.
  useLayoutEffect(() => {
    const subscription = displaySurfaceModule.addListener('onPointerBatch', (event) => {
      if (event.captureId === captureId) handleBatch(event.batch);
    });
    return () => subscription.remove();
  }, [captureId]);

  return <PointerCaptureView captureId={captureId} style={style} testID={testID} />;
}
