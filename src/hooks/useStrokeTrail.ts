import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { InputEventSource } from '@/domain/input/inputEvent';
import { StrokeTrail, type TrailPoint } from '@/domain/input/strokeTrail';
import { createSubscriptions } from '@/domain/subscriptions';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

import { createFrameRequest } from './frameRequest';

/** Returns the trail's points, updated once per frame, and only while there is a trail. */
export function useStrokeTrail(source: InputEventSource): SharedValue<TrailPoint[]> {
  const { videoDecoder } = useServices();
  const { session } = useStores();
  const trailPoints = useSharedValue<TrailPoint[]>([]);

  useEffect(() => {
    const trail = new StrokeTrail();
    const frameRequest = createFrameRequest(() => {
      const latencyMs = session.getState().statistics?.latencyMs ?? 0;
      const points = trail.advance(performance.now(), latencyMs);
      trailPoints.set(points);
      if (points.length > 0) frameRequest.schedule();
    });
    const subscriptions = createSubscriptions(
      source.on('events', (events) => {
        trail.addEvents(events, performance.now());
        if (!trail.isEmpty) frameRequest.schedule();
      }),
      videoDecoder.on('frameDecoded', () => trail.recordDecodedFrame(performance.now())),
    );
    return () => {
      subscriptions.clear();
      frameRequest.cancel();
    };
  }, [source, videoDecoder, session, trailPoints]);

  return trailPoints;
}
