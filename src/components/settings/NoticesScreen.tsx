import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import notices from '../../../assets/notices.json';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TitledText } from '../ui/TitledText';

type PackageNotice = (typeof notices)[number];

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { isCompact } = useLayout();
  const [selectedNotice, setSelectedNotice] = useState<PackageNotice | null>(null);
  return (
    <Screen
      title={t('notices.title')}
      subtitle={t('notices.count', { packageCount: notices.length })}
      onBack={() => router.back()}
    >
      <ScrollView className="-mx-1.5" contentContainerClassName="flex-row flex-wrap gap-y-3">
        {notices.map((notice) => (
          <View
            key={`${notice.name}@${notice.version}`}
            className={`px-1.5 ${isCompact ? 'w-1/2' : 'w-1/3'}`}
          >
            <Pressable
              role="button"
              onPress={() => setSelectedNotice(notice)}
              className="grow flex-row items-center gap-3 rounded-card border border-border bg-card px-5 py-3 active:opacity-70"
            >
              <TitledText title={notice.name} description={t('notices.package', notice)} />
              <Icon name="chevron-forward" size={18} color="muted" />
            </Pressable>
          </View>
        ))}
      </ScrollView>
      {selectedNotice && (
        <Sheet title={selectedNotice.name} maxWidthDp={720} onClose={() => setSelectedNotice(null)}>
          <Text variant="caption" color="secondary" selectable>
            {selectedNotice.text || t('notices.noText', selectedNotice)}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
