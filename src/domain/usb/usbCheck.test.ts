import { startUsbCheck, startQuickUsbCheck } from './usbCheck';

const connectOverUsb = jest.fn<Promise<boolean>, [AbortSignal]>();
const onFinish = jest.fn();

function hangUntilAborted(signal: AbortSignal) {
  return new Promise<boolean>((resolve) => signal.addEventListener('abort', () => resolve(false)));
}

function isLastDialAborted() {
  return connectOverUsb.mock.lastCall?.[0].aborted;
}

beforeEach(() => {
  jest.useFakeTimers();
  connectOverUsb.mockReset().mockResolvedValue(false);
  onFinish.mockReset();
});

describe('startUsbCheck', () => {
  it('dials every second until a host answers', async () => {
    startUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(2_500);
    connectOverUsb.mockResolvedValue(true);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(connectOverUsb).toHaveBeenCalledTimes(4);
    expect(onFinish.mock.calls).toEqual([[true]]);
  });

  it('fails at 20 s and not before', async () => {
    startUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(19_999);
    expect(onFinish).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFinish.mock.calls).toEqual([[false]]);
  });

  it('aborts a dial that is still open at 20 s', async () => {
    connectOverUsb.mockImplementation(hangUntilAborted);
    startUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(isLastDialAborted()).toBe(true);
    expect(onFinish.mock.calls).toEqual([[false]]);
  });

  it('neither dials nor reports after it is cancelled', async () => {
    const cancelCheck = startUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(500);
    cancelCheck();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(connectOverUsb).toHaveBeenCalledTimes(1);
    expect(onFinish).not.toHaveBeenCalled();
  });

  it('does not abort an answered dial when cancelled afterwards', async () => {
    connectOverUsb.mockResolvedValue(true);
    const cancelCheck = startUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(0);
    cancelCheck();
    expect(isLastDialAborted()).toBe(false);
  });
});

describe('startQuickUsbCheck', () => {
  it('fails at once when the dial is refused', async () => {
    startQuickUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(0);
    expect(onFinish.mock.calls).toEqual([[false]]);
  });

  it('fails at 2 s when the endpoint stays silent', async () => {
    connectOverUsb.mockImplementation(hangUntilAborted);
    startQuickUsbCheck({ connectOverUsb }, onFinish);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(onFinish.mock.calls).toEqual([[false]]);
  });
});
