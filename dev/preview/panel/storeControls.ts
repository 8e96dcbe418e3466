import type { PreviewHandle } from '../previewHandle';

import { type Control, createActions, createChoice, createToggle } from './controlTypes';

const OUTCOME_LABELS = {
  purchased: 'Succeeds',
  cancelled: 'Is cancelled',
  refused: 'Is refused',
  pending: 'Stays pending',
};

const EURO_PRICES = {
  yearly: { localizedPrice: '24,99 €', priceMicros: 24_990_000 },
  monthly: { localizedPrice: '3,49 €', priceMicros: 3_490_000 },
};

export function describeStoreControls({ fakeBilling: billing }: PreviewHandle): Control[] {
  return [
    createToggle('Pro subscription', billing.subscription !== null, (isOn) =>
      isOn ? billing.grantSubscription() : billing.expireSubscription(),
    ),
    createToggle('Eligible for the trial', billing.isTrialEligible, (isOn) =>
      billing.setTrialEligible(isOn),
    ),
    createChoice('Next purchase', billing.purchaseOutcome, OUTCOME_LABELS, (outcome) =>
      billing.setPurchaseOutcome(outcome),
    ),
    createToggle('Offline', billing.isOffline, (isOn) => billing.setOffline(isOn)),
    createToggle('Store available', billing.isStoreAvailable, (isOn) =>
      billing.setStoreAvailable(isOn),
    ),
    createToggle('Store pages open', billing.canOpenPages, (isOn) => billing.setCanOpenPages(isOn)),
    createToggle('Hold back answers', billing.isPaused, (isOn) => billing.setPaused(isOn)),
    createActions({
      'Add a purchase to restore': () => billing.addRestorableSubscription(),
      'Use euro prices': () => billing.setPrices(EURO_PRICES),
    }),
  ];
}
