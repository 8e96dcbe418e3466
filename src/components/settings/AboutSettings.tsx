import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { radii } from '@/theme/tokens';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const PRIVACY_STATEMENTS = [
  { key: 'noData', icon: 'eye-off-outline' },
  { key: 'direct', icon: 'lock-closed-outline' },
  { key: 'local', icon: 'key-outline' },
] as const;

export function AboutSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useServices();
  return (
    <ScrollView contentContainerClassName="gap-5">
      <Card className="flex-row items-center gap-6 p-6">
        <Image
          aria-hidden
          source={require('../../../assets/images/icon.png')}
          style={styles.mark}
        />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="heading">
            {t('common:appName')}
          </Text>
          <Text color="secondary" className="mb-2">
            {t('about.tagline')}
          </Text>
          <Badge label={t('about.version', { version: appVersion })} />
        </View>
      </Card>
      <Section label={t('about.privacy')}>
        <RowGroup>
          {PRIVACY_STATEMENTS.map(({ key, icon }) => (
            <InfoRow
              key={key}
              icon={icon}
              title={t(`about.${key}.title`)}
              description={t(`about.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <LinkRow
          icon="document-text-outline"
          title={t('notices.title')}
          description={t('notices.description')}
          trailingIcon="chevron-forward"
          onPress={() => router.navigate('/notices')}
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ mark: { width: 96, height: 96, borderRadius: radii.panel } });
