import type { SessionController } from '../session/types';

export const USB_CHECK_TIMEOUT_MS = 20_000;
const QUICK_CHECK_TIMEOUT_MS = 2_000;
const REDIAL_DELAY_MS = 1_000;

type UsbDialer = Pick<SessionController, 'connectOverUsb'>;

/** `onFinish` is called once, unless the returned function cancels first. */
function dialUsb(
  dialer: UsbDialer,
  { timeoutMs, shouldRedial }: { timeoutMs: number; shouldRedial: boolean },
  onFinish: (isLinkUp: boolean) => void,
): () => void {
  const abortController = new AbortController();
  let isFinished = false;
  let redialTimer: ReturnType<typeof setTimeout> | undefined;
  const timeoutTimer = setTimeout(() => {
    cancelDialing();
    onFinish(false);
  }, timeoutMs);

  function cancelDialing(): void {
    if (isFinished) return;
    stopTimers();
    abortController.abort();
  }

  function stopTimers(): void {
    isFinished = true;
    clearTimeout(timeoutTimer);
    clearTimeout(redialTimer);
  }

  async function dialOnce(): Promise<void> {
    const isLinkUp = await dialer.connectOverUsb(abortController.signal);
    if (isFinished) return;
    if (!isLinkUp && shouldRedial) {
      redialTimer = setTimeout(dialOnce, REDIAL_DELAY_MS);
      return;
    }
    stopTimers();
    onFinish(isLinkUp);
  }

  void dialOnce();
  return cancelDialing;
}

/** Dials until a host answers or 20 s pass. Returns a function that cancels the check. */
export function startUsbCheck(
  dialer: UsbDialer,
  onFinish: (isLinkUp: boolean) => void,
): () => void {
  return dialUsb(dialer, { timeoutMs: USB_CHECK_TIMEOUT_MS, shouldRedial: true }, onFinish);
}

/** Dials once, for at most 2 s. Returns a function that cancels the check. */
export function startQuickUsbCheck(
  dialer: UsbDialer,
  onFinish: (isLinkUp: boolean) => void,
): () => void {
  return dialUsb(dialer, { timeoutMs: QUICK_CHECK_TIMEOUT_MS, shouldRedial: false }, onFinish);
}
