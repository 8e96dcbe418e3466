import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { buildStrokeOutline } from '@/domain/input/strokeOutline';
import type { StrokeChunk } from '@/domain/input/testDrawing';
import type { PenTester } from '@/hooks/penTester';
import { colors } from '@/theme/tokens';

interface ChunkProps {
  chunk: StrokeChunk;
  color: string;
}

const InkChunk = memo(function InkChunk({ chunk, color }: ChunkProps): ReactElement {
  const { x, y, width, height } = chunk.bounds;
  return (
    <View testID="ink-chunk" className="absolute" style={{ left: x, top: y }}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path d={buildStrokeOutline(chunk.points)} fill={color} />
      </Svg>
    </View>
  );
});

/** The strokes on the test canvas. The latest is in the accent color, to compare it with the others. */
export function CanvasInk({ tester }: { tester: PenTester }): ReactElement {
  const chunks = useStore(tester.store, (state) => state.chunks);
  const latestStrokeId = chunks[chunks.length - 1]?.strokeId;
  return (
    <View aria-hidden className="absolute inset-0">
      {chunks.map((chunk) => (
        <InkChunk
          key={chunk.id}
          chunk={chunk}
          color={chunk.strokeId === latestStrokeId ? colors.accent : colors.primary}
        />
      ))}
    </View>
  );
}
