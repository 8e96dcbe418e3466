import type { DeviceStatus } from '../device/types';
import type { LocalNetwork } from '../discovery/types';
import type { Unsubscribe } from '../events';
import { createSubscriptions } from '../subscriptions';

import type { BillingService } from './types';

interface TriggerSources {
  billing: BillingService;
  device: DeviceStatus;
  network: LocalNetwork;
}

/** Calls `listener` whenever an earlier answer of the store may be out of date. */
export function subscribeToStoreTriggers(
  { billing, device, network }: TriggerSources,
  listener: () => void,
): Unsubscribe {
  const subscriptions = createSubscriptions(
    billing.on('storeUpdated', listener),
    network.on('changed', listener),
    device.on('foregroundChanged', (isForeground) => {
      if (isForeground) listener();
    }),
  );
  return subscriptions.clear;
}
