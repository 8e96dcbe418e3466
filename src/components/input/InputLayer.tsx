import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type InputGateOptions, useInputGate } from '@/hooks/useInputGate';
import { useStylusOptions } from '@/hooks/useStylusOptions';
import { useServices } from '@/providers/ServicesProvider';

import { HoverCursor } from './HoverCursor';
import { LocalStrokePreview } from './LocalStrokePreview';

/** Captures every pointer over Display, forwards it to the Mac, and draws the local pen feedback. */
export function InputLayer(props: InputGateOptions): ReactElement {
  const { pictureRectDp } = props;
  const { PointerCapture } = useServices();
  const { preferences } = useStylusOptions();
  const gate = useInputGate(props);
  return (
    <View className="absolute inset-0">
      <PointerCapture
        testID="pointer-capture"
        style={StyleSheet.absoluteFill}
        onBatch={(batch) => gate.pipeline.handleBatch(batch)}
      />
      {pictureRectDp && preferences.localStrokePreview && (
        <LocalStrokePreview source={gate} pictureRectDp={pictureRectDp} />
      )}
      {pictureRectDp && preferences.hoverCursor && (
        <HoverCursor source={gate} pictureRectDp={pictureRectDp} />
      )}
    </View>
  );
}
