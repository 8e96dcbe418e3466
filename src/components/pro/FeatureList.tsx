import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { TitledText } from '../ui/TitledText';

const FEATURES = [
  { key: 'stylus', icon: 'brush-outline' },
  { key: 'touch', icon: 'finger-print-outline' },
  { key: 'palm', icon: 'hand-left-outline' },
  { key: 'usb', icon: 'flash-outline' },
] as const;

interface Props {
  isUnlocked: boolean;
  isDense: boolean;
}

/** What Pro includes: one column, or two where stacked panes give it the full width. */
export function FeatureList({ isUnlocked, isDense }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { isStacked } = useLayout();
  return (
    <View className={`flex-row flex-wrap justify-between ${isDense ? 'gap-y-3' : 'gap-y-5'}`}>
      {FEATURES.map(({ key, icon }) => (
        <View
          key={key}
          className={`flex-row items-center gap-4 ${isStacked ? 'w-[48%]' : 'w-full'}`}
        >
          <IconTile icon={icon} />
          <TitledText
            title={t(`features.${key}.title`)}
            description={t(`features.${key}.description`)}
          />
          {isUnlocked && !isDense && <Icon name="checkmark-circle" color="success" />}
        </View>
      ))}
    </View>
  );
}
