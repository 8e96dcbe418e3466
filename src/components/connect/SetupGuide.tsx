import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';

import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

import { GuideCard } from './GuideCard';

const GUIDES = {
  permissionRequest: { icon: 'scan-outline', tone: 'accent', systemPage: null },
  permissionDenied: { icon: 'lock-closed-outline', tone: 'warning', systemPage: 'appSettings' },
  noNetwork: { icon: 'wifi', tone: 'warning', systemPage: 'wifi' },
} as const;

interface Props {
  view: keyof typeof GUIDES;
  onRequestPermission(): void;
}

/** The steps that remove whatever keeps discovery from running. */
export function SetupGuide({ view, onRequestPermission }: Props): ReactElement {
  const { t } = useTranslation('connect');
  const { systemUi } = useServices();
  const { icon, tone, systemPage } = GUIDES[view];
  return (
    <Section label={t(`${view}.label`)} className="grow">
      <GuideCard guide={view} icon={icon} tone={tone}>
        <Button
          label={t(`${view}.action`)}
          variant="primary"
          icon={systemPage ? 'open-outline' : undefined}
          onPress={systemPage ? () => systemUi.openSystemPage(systemPage) : onRequestPermission}
        />
      </GuideCard>
    </Section>
  );
}
