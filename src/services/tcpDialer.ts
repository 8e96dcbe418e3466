import TcpSocket from 'react-native-tcp-socket';

import { findInterfaceForAddress } from '@/domain/discovery/interfaces';
import type { LocalNetwork } from '@/domain/discovery/types';
import type { ByteStream, DialStream, Endpoint } from '@/domain/protocol/byteStream';
import { CONNECT_TIMEOUT_MS } from '@/domain/protocol/constants';

import { TcpStream } from './tcpStream';

/** Frees the native thread of an abandoned dial. The caller's own timeout always fires first. */
const NATIVE_CONNECT_TIMEOUT_MS = 2 * CONNECT_TIMEOUT_MS;

type InterfaceSource = Pick<LocalNetwork, 'getInterfaces'>;

/**
 * Returns the socket option that routes to `address`. While cellular is the default network, only
 * a bound socket reaches a Wi-Fi without internet. Hotspot and loopback have no network to bind to.
 */
async function getRoute(
  network: InterfaceSource,
  address: string,
): Promise<{ interfaceName?: string }> {
  const interfaces = await network.getInterfaces().catch(() => []);
  const networkInterface = findInterfaceForAddress(address, interfaces);
  return networkInterface?.networkType ? { interfaceName: networkInterface.name } : {};
}

/** Returns a `DialStream` on react-native-tcp-socket. */
export function createTcpDialer(network: InterfaceSource): DialStream {
  return async function dialTcpStream({ address, port }: Endpoint, signal: AbortSignal) {
    const route = await getRoute(network, address);

    return new Promise<ByteStream>((resolve, reject) => {
      const rejectDial = (reason: string): void =>
        reject(new Error(`TCP connect to ${address}:${port} failed: ${reason}`));
      // Destroying a socket that is still connecting can orphan it, so an abort only rejects.
      const handleAbort = (): void => rejectDial('aborted');
      if (signal.aborted) return handleAbort();
      signal.addEventListener('abort', handleAbort);

      const socket = new TcpSocket.Socket();
      const stream = new TcpStream(socket);
      socket.once('error', (error) => rejectDial(error.message));
      socket.once('connect', () => {
        signal.removeEventListener('abort', handleAbort);
        if (signal.aborted) return stream.close();
        // Like `write`, this throws natively once the socket is gone.
        if (stream.isOpen) socket.setNoDelay(true);
        resolve(stream);
      });
      socket.connect({ host: address, port, connectTimeout: NATIVE_CONNECT_TIMEOUT_MS, ...route });
    });
  };
}
