import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRootNavigator } from '@/hooks/useRootNavigator';
import { colors } from '@/theme/tokens';

import { ApprovalSheet } from '../connect/ApprovalSheet';

import { SaveFailureNotice } from './SaveFailureNotice';

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  contentStyle: { backgroundColor: colors.background },
} as const;

/** The session decides the route: Display exists only during a stream, the other screens only outside one. */
export function RootNavigator(): ReactElement {
  const { hasStream, approval, cancelApproval } = useRootNavigator();
  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={!hasStream}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="usb-setup" />
          <Stack.Screen name="notices" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={hasStream}>
          <Stack.Screen name="display" />
        </Stack.Protected>
      </Stack>
      {approval && <ApprovalSheet approval={approval} onCancel={cancelApproval} />}
      <SaveFailureNotice />
    </View>
  );
}
