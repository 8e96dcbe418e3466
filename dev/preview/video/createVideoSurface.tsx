import { type ComponentType, type CSSProperties, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { VideoSurfaceProps } from '@/services/types';

import type { WebCodecsDecoder } from './webCodecsDecoder';

const CANVAS_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** Returns a view whose canvas is the surface of `decoder` while it is mounted. */
export function createVideoSurface(decoder: WebCodecsDecoder): ComponentType<VideoSurfaceProps> {
  return function VideoSurface({ style }) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useEffect(() => {
      decoder.setSurface(canvasRef.current);
      return () => decoder.setSurface(null);
    }, []);
    return (
      <View style={style}>
        <canvas ref={canvasRef} data-testid="video-canvas" style={CANVAS_STYLE} />
      </View>
    );
  };
}
