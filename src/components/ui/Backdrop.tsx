import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/tokens';

/** The page background: near black, with an accent glow in the top left corner. */
export function Backdrop(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.glow, colors.background]}
      locations={[0, 0.55]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
