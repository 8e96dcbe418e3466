import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FatalError } from '@/components/start/FatalError';

export { RootNavigator as default } from '@/components/navigation/RootNavigator';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FatalError errorCode="crash" onRetry={retry} />;
}
