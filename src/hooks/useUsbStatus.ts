import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { UsbStatus } from '@/domain/device/types';
import { useServices } from '@/providers/ServicesProvider';

const POLL_INTERVAL_MS = 500;

/** Returns the tablet's USB settings and cable state, polled while the caller is mounted. */
export function useUsbStatus(): UsbStatus {
  const { device } = useServices();
  const [usbStatus, setUsbStatus] = useState(() => device.getUsbStatus());
  useEffect(() => {
    const timer = setInterval(() => {
      const polledStatus = device.getUsbStatus();
      if (!shallow(polledStatus, usbStatus)) setUsbStatus(polledStatus);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device, usbStatus]);
  return usbStatus;
}
