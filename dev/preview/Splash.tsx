import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

import type { FakeSystemUi } from '../fakeSystemUi';

const ICON_SIZE_DP = 200;

/** Stands for Android's splash screen: covers the app until the app hides it. */
export function Splash({ systemUi }: { systemUi: FakeSystemUi }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    let frameRequestId = requestAnimationFrame(function pollVisibility() {
      if (systemUi.isSplashVisible) frameRequestId = requestAnimationFrame(pollVisibility);
      else setIsVisible(false);
    });
    return () => cancelAnimationFrame(frameRequestId);
  }, [systemUi]);

  if (!isVisible) return null;
  return (
    <View testID="splash" aria-hidden style={[StyleSheet.absoluteFill, styles.page]}>
      <Image source={require('../../assets/images/splash-icon.png')} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
  icon: { width: ICON_SIZE_DP, height: ICON_SIZE_DP },
});
