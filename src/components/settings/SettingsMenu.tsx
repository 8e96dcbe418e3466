import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const SECTIONS = [
  { section: 'stylus', icon: 'brush-outline' },
  { section: 'display', icon: 'tv-outline' },
  { section: 'connection', icon: 'wifi-outline' },
  { section: 'about', icon: 'information-circle-outline' },
] as const;

export type SettingsSection = (typeof SECTIONS)[number]['section'];

interface Props {
  selectedSection: SettingsSection;
  isHorizontal: boolean;
  onSelect(section: SettingsSection): void;
}

export function SettingsMenu({ selectedSection, isHorizontal, onSelect }: Props): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View
      role="tablist"
      className={`gap-1 ${isHorizontal ? 'flex-row flex-wrap' : 'w-[18.5%] min-w-46 flex-col'}`}
    >
      {SECTIONS.map(({ section, icon }) => {
        const isSelected = section === selectedSection;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Pressable
            key={section}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            className={`flex-row items-center gap-3 rounded-tile px-4 active:opacity-70 ${isHorizontal ? 'min-h-12' : 'min-h-14'} ${isSelected ? 'bg-accent-tint' : 'bg-transparent'}`}
          >
            <Icon name={icon} color={color} />
            <Text variant="emphasis" color={color} className="shrink">
              {t(`sections.${section}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
