import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { isDensePane, type PaneSize } from '@/hooks/usePaneSize';
import { colors } from '@/theme/tokens';

import { Flourish } from '../illustrations/Flourish';
import { Text } from '../ui/Text';

import { FeatureList } from './FeatureList';

/** The accent, from 20% opacity to none. */
const GLOW_COLORS = [`${colors['accent-fill']}33`, `${colors['accent-fill']}00`] as const;

interface Props {
  isUnlocked: boolean;
  size: PaneSize;
  isInSheet?: boolean;
}

export function FeaturePanel({ isUnlocked, size, isInSheet = false }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { isStacked } = useLayout();
  const isDense = isDensePane(size);
  const hasFlourish = !isInSheet && !(isStacked && isDense);
  return (
    <View
      className={`grow overflow-hidden rounded-panel border border-accent/20 bg-panel ${isDense ? 'gap-3 p-5' : 'gap-5 p-8'}`}
    >
      <LinearGradient
        colors={GLOW_COLORS}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.6, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      {hasFlourish && (
        <View className="grow items-center justify-center">
          <View className={`w-full ${size === 'small' ? 'max-w-52' : 'max-w-100'}`}>
            <Flourish />
          </View>
        </View>
      )}
      <Text role="heading" variant={isDense ? 'subheading' : 'heading'}>
        {t('features.title')}
      </Text>
      <FeatureList isUnlocked={isUnlocked} isDense={isDense} />
      <Text variant="caption" color="muted" className={isInSheet ? 'mt-auto' : 'mt-0'}>
        {t('features.freeNote')}
      </Text>
    </View>
  );
}
