import { useEffect } from 'react';
import { View } from 'react-native';

import type { PointerCaptureProps, VideoSurfaceProps } from '@/services/types';

import { FakeVideoDecoder } from '../../dev/fakeVideoDecoder';
import { nodeCrypto } from '../../dev/nodeCrypto';
import { createSimulation, type Simulation } from '../../dev/simulation';

export type TestSimulation = Simulation & { fakeDecoder: FakeVideoDecoder };

/** Tests deliver samples with `fireEvent(view, 'batch', packPointerSamples(samples))`. */
function PointerCapture(props: PointerCaptureProps) {
  return <View {...props} />;
}

/** Returns a simulation on node:crypto whose decoder has a surface while the video view is mounted. */
export function createTestSimulation(): TestSimulation {
  const fakeDecoder = new FakeVideoDecoder();

  function VideoSurface({ style }: VideoSurfaceProps) {
    useEffect(() => {
      fakeDecoder.setSurface(true);
      return () => fakeDecoder.setSurface(false);
    }, []);
    return <View style={style} />;
  }

  return {
    ...createSimulation({
      crypto: nodeCrypto,
      videoDecoder: fakeDecoder,
      VideoSurface,
      PointerCapture,
    }),
    fakeDecoder,
  };
}
