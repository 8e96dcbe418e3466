import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  /** The size of the drawing's own coordinate system. */
  width: number;
  height: number;
  children: ReactNode;
}

/** A decorative drawing that fills its parent's width and keeps its aspect ratio. */
export function Illustration({ width, height, children }: Props): ReactElement {
  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}
