import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from './Entrance';

/** Floats notices at the top center of the screen. Touches beside them reach what is below. */
export function NoticeStack({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.stack, { top: insets.top + 20 }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((notice) => (
          <Entrance key={notice.key} offsetYDp={-12} style={styles.notice}>
            {notice}
          </Entrance>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 24,
    right: 24,
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
  notice: { width: '100%', maxWidth: 640, pointerEvents: 'box-none' },
});
