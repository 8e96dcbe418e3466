import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingFeedback } from '@/hooks/useBillingRequests';

import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/tones';

const APPEARANCES: Record<BillingFeedback, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  refused: { icon: 'card-outline', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'error' },
  storeUnavailable: { icon: 'storefront-outline', tone: 'error' },
  restored: { icon: 'refresh', tone: 'success' },
  nothingToRestore: { icon: 'search-outline', tone: 'accent' },
  pageFailed: { icon: 'open-outline', tone: 'error' },
};

interface Props {
  feedback: BillingFeedback;
  onDismiss(): void;
}

export function FeedbackNotice({ feedback, onDismiss }: Props): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <Notice
      {...APPEARANCES[feedback]}
      title={t(`feedback.${feedback}.title`)}
      message={t(`feedback.${feedback}.message`)}
      onDismiss={onDismiss}
    />
  );
}
