import type { ReactElement } from 'react';

import { isDensePane, type PaneSize } from '@/hooks/usePaneSize';
import type { ProScreenModel } from '@/hooks/useProScreen';

import { FeedbackNotice } from './FeedbackNotice';
import { PlanPicker } from './PlanPicker';
import { PlansLoading } from './PlansLoading';
import { PlansUnavailable } from './PlansUnavailable';
import { StatusCard } from './StatusCard';
import { StoreActions } from './StoreActions';

interface Props {
  model: ProScreenModel;
  size: PaneSize;
}

/** The status, the plans and the store's actions. The parent column spaces them. */
export function SubscriptionPane({ model, size }: Props): ReactElement {
  const { status, catalog, feedback } = model;
  return (
    <>
      {status !== 'free' && <StatusCard status={status} entitlement={model.entitlement} />}
      {catalog.status === 'loading' && <PlansLoading />}
      {(catalog.status === 'offline' || catalog.status === 'storeUnavailable') && (
        <PlansUnavailable reason={catalog.status} onRetry={model.retryPlans} />
      )}
      {catalog.status === 'loaded' && (
        <PlanPicker
          model={model}
          plans={catalog.plans}
          trialEndsAt={catalog.trialEndsAt}
          size={size}
        />
      )}
      {feedback && <FeedbackNotice feedback={feedback} onDismiss={model.dismissFeedback} />}
      <StoreActions requests={model} isDense={isDensePane(size)} />
    </>
  );
}
