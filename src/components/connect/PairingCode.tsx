import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from '../ui/Text';

const GROUP_LENGTH = 3;

interface Props {
  code: string;
  isLarge?: boolean;
}

/** Six digits in two groups, which a screen reader speaks one by one. */
export function PairingCode({ code, isLarge = false }: Props): ReactElement {
  const { t } = useTranslation('connect');
  const digits = [...code];
  const spokenCode = t('approval.code', { digits: digits.join(' ') });
  useAnnouncement(spokenCode);
  const tileClassName = isLarge
    ? 'min-h-20 min-w-16 rounded-tile'
    : 'min-h-11 min-w-9 rounded-badge';
  const groupGapClassName = isLarge ? 'ml-5' : 'ml-3';
  return (
    <View
      accessible
      role="img"
      aria-label={spokenCode}
      testID="pairing-code"
      className={`flex-row ${isLarge ? 'gap-2.5' : 'gap-1.5'}`}
    >
      {digits.map((digit, index) => (
        <View
          key={index}
          className={`items-center justify-center bg-raised ${tileClassName} ${index === GROUP_LENGTH ? groupGapClassName : ''}`}
        >
          <Text variant={isLarge ? 'display' : 'heading'} isTabular>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}
