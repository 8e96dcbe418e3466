import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from '../ui/Pulse';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** The section that holds discovery results, with a sign that the search goes on. */
export function SearchSection({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('connect');
  return (
    <Section
      label={t('onThisNetwork')}
      className="grow"
      accessory={
        <View className="flex-row items-center gap-2">
          <Pulse>
            <View className="h-2.5 w-2.5 rounded-full bg-accent-fill" />
          </Pulse>
          <Text variant="caption" color="muted">
            {t('searching')}
          </Text>
        </View>
      }
    >
      <View className="grow gap-3">{children}</View>
    </Section>
  );
}
