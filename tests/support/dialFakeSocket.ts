import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { NetworkInterfaceInfo } from '@/domain/discovery/types';

import { fakeQuickBase64, FakeTcpSockets } from '../../dev/fakeSocketModules';

/** Calls the real TCP dialer and socket library on stand-in native modules, up to the native connect. */
export async function dialFakeSocket({
  address = '192.168.1.20',
  getInterfaces = async (): Promise<NetworkInterfaceInfo[]> => [],
  abortController = new AbortController(),
} = {}) {
  const tcpSockets = new FakeTcpSockets((name, payload) => DeviceEventEmitter.emit(name, payload));
  Object.assign(NativeModules, { TcpSockets: tcpSockets, QuickBase64: fakeQuickBase64 });
  // The libraries look up their native modules when they load.
  const { createTcpDialer } =
    jest.requireActual<typeof import('@/services/tcpDialer')>('@/services/tcpDialer');

  const dial = createTcpDialer({ getInterfaces })({ address, port: 28620 }, abortController.signal);
  // Tests await a rejection only after they have caused it.
  dial.catch(() => {});
  await flushTasks();
  return { dial, abortController, nativeSocket: tcpSockets.lastSocket! };
}

export function flushTasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
