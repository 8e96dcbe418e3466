import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { QUALITIES } from '@/domain/storage/preferences';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

import { IconTile } from '../ui/IconTile';
import { InfoRow } from '../ui/InfoRow';
import { RadioCard } from '../ui/RadioCard';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const QUALITY_ICONS = {
  balanced: 'contrast-outline',
  sharp: 'diamond-outline',
  smooth: 'speedometer-outline',
} as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = useStore(useStores().preferences);
  const { widthPx, heightPx, refreshRateHz } = useServices().device.getDisplayMetrics();
  return (
    <ScrollView contentContainerClassName="gap-5">
      <Section
        label={t('quality.label')}
        accessory={
          <Text variant="caption" color="muted" className="shrink">
            {t('quality.note')}
          </Text>
        }
      >
        <View role="radiogroup" aria-label={t('quality.label')} className="flex-row gap-3">
          {QUALITIES.map((quality) => {
            const isSelected = quality === preferences.quality;
            return (
              <RadioCard
                key={quality}
                isSelected={isSelected}
                onSelect={() => updatePreferences({ quality })}
                header={
                  <IconTile
                    icon={QUALITY_ICONS[quality]}
                    tone={isSelected ? 'accent' : 'neutral'}
                  />
                }
                className="flex-1"
              >
                <View className="gap-0.5 pt-2">
                  <Text variant="subheading">{t(`quality.${quality}.title`)}</Text>
                  <Text variant="caption" color="secondary">
                    {t(`quality.${quality}.description`)}
                  </Text>
                </View>
              </RadioCard>
            );
          })}
        </View>
      </Section>
      <Section label={t('screen.label')}>
        <RowGroup>
          <SwitchRow
            title={t('screen.keepScreenOn')}
            description={t('screen.keepScreenOnDescription')}
            isOn={preferences.keepScreenOn}
            onChange={(keepScreenOn) => updatePreferences({ keepScreenOn })}
          />
        </RowGroup>
      </Section>
      <Section label={t('arrangement.label')}>
        <RowGroup>
          <InfoRow
            icon="resize-outline"
            title={t('arrangement.title')}
            description={t('arrangement.description', {
              widthPx,
              heightPx,
              refreshRateHz: Math.round(refreshRateHz),
            })}
          />
        </RowGroup>
      </Section>
    </ScrollView>
  );
}
