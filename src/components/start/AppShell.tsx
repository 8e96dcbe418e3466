import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useStartup } from '@/hooks/useStartup';
import { createI18n } from '@/i18n/i18n';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { StoresProvider } from '@/providers/StoresProvider';
import type { Services } from '@/services/types';

import { FatalError } from './FatalError';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Provides services, stores and translations, and renders `children` once they have loaded. */
export function AppShell({ services, children }: Props): ReactElement {
  const { startup, retryStartup } = useStartup(services);
  const i18n = useMemo(() => createI18n(() => services.getLocale()), [services]);
  return (
    <I18nextProvider i18n={i18n}>
      <ServicesProvider value={services}>
        {startup.status === 'failed' && (
          <FatalError errorCode={startup.errorCode} onRetry={retryStartup} />
        )}
        {startup.status === 'ready' && (
          <StoresProvider value={startup.stores}>{children}</StoresProvider>
        )}
      </ServicesProvider>
    </I18nextProvider>
  );
}
