import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Omits the header and ignores taps outside: the content has its own title and Cancel button. */
  isBlocking?: boolean;
  maxWidthDp?: number;
  children: ReactNode;
}

/** A bottom sheet with scrolling content. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  isBlocking = false,
  maxWidthDp = 600,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      accessibilityLabel={title}
      onRequestClose={onClose}
      onScrimPress={isBlocking ? undefined : onClose}
    >
      <Entrance
        offsetYDp={48}
        style={{
          width: '100%',
          maxWidth: maxWidthDp,
          maxHeight: '94%',
          marginTop: 'auto',
          alignSelf: 'center',
        }}
      >
        <View
          className="shrink rounded-t-panel border border-b-0 border-border bg-panel"
          style={{ paddingBottom: insets.bottom }}
        >
          {!isBlocking && (
            <View className="flex-row items-center gap-4 pb-3 pl-8 pr-6 pt-5">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={onClose} />
            </View>
          )}
          <ScrollView contentContainerClassName={`px-8 pb-8 ${isBlocking ? 'pt-8' : 'pt-0'}`}>
            {children}
          </ScrollView>
        </View>
      </Entrance>
    </ModalLayer>
  );
}
