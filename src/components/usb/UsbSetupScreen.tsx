import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUsbSetupScreen } from '@/hooks/useUsbSetupScreen';

import { Screen } from '../ui/Screen';

import { UsbSteps } from './UsbSteps';
import { UsbUpsell } from './UsbUpsell';

export function UsbSetupScreen(): ReactElement {
  const { t } = useTranslation('usb');
  const { isPro, goBack } = useUsbSetupScreen();
  return (
    <Screen title={t('title')} onBack={goBack}>
      {isPro ? <UsbSteps /> : <UsbUpsell />}
    </Screen>
  );
}
