import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/tokens';

/** The page background: near black, with an accent glow in the top left corner. */
export function Backdrop(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.glow, colors.background]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.35, y: 0.6 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
