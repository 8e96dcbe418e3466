import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DevicesIllustration } from '../illustrations/DevicesIllustration';
import { HeroPanel } from '../ui/HeroPanel';

export function UsbHero({ state }: { state: 'idle' | 'timedOut' | 'connected' }): ReactElement {
  const { t } = useTranslation('usb');
  const title = t(`hero.${state}.title`);
  useAnnouncement(state === 'idle' ? null : title);
  return (
    <HeroPanel
      illustration={<DevicesIllustration variant="cable" />}
      title={title}
      message={t(`hero.${state}.message`)}
    />
  );
}
