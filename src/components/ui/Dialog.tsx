import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Entrance } from './Entrance';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called for Android's Back. A tap outside does nothing, so typed text is not lost. */
  onClose(): void;
  /** Buttons, with the confirming one last. */
  actions: ReactNode;
  children: ReactNode;
}

/** A centered dialog that scrolls when the keyboard leaves little room. It is open while mounted. */
export function Dialog({ title, onClose, actions, children }: Props): ReactElement {
  return (
    <ModalLayer accessibilityLabel={title} onRequestClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerClassName="grow items-center justify-center p-6"
      >
        <Entrance style={{ width: '100%', maxWidth: 480 }}>
          <View className="gap-4 rounded-panel border border-border bg-card p-6">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
            <View className="flex-row flex-wrap justify-end gap-3 pt-2">{actions}</View>
          </View>
        </Entrance>
      </ScrollView>
    </ModalLayer>
  );
}
