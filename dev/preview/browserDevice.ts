import { router } from 'expo-router';

import type { FakeDevice } from '../fakeDevice';
import type { FakeSystemUi } from '../fakeSystemUi';

const DP_PER_INCH = 160;

/** Reports the viewport as the tablet's display, with one CSS pixel as one dp. */
export function trackViewport(device: FakeDevice): void {
  function reportViewport(): void {
    const { innerWidth, innerHeight, devicePixelRatio } = window;
    device.setDisplayMetrics({
      widthPx: Math.round(innerWidth * devicePixelRatio),
      heightPx: Math.round(innerHeight * devicePixelRatio),
      densityDpi: Math.round(DP_PER_INCH * devicePixelRatio),
      physicalDpi: DP_PER_INCH * devicePixelRatio,
    });
  }
  reportViewport();
  window.addEventListener('resize', reportViewport);
}

/** Offers Escape, as Android offers Back, to an open modal, then to the app, then to the router. */
export function mapEscapeToBack(systemUi: FakeSystemUi): void {
  function handleKeyUp({ key }: KeyboardEvent): void {
    // react-native-web closes its own modals on this event.
    if (key !== 'Escape' || document.querySelector('[aria-modal="true"]')) return;
    if (systemUi.isBackIntercepted) systemUi.pressBack();
    else if (router.canGoBack()) router.back();
  }
  window.addEventListener('keyup', handleKeyUp, { capture: true });
}

export function pressEscape(): void {
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
}
