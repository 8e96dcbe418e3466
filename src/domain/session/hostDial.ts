import type { DiscoveredHost } from '../discovery/types';
import { createEmitter, type Unsubscribe } from '../events';
import type { Endpoint } from '../protocol/byteStream';
import { DEFAULT_PORT } from '../protocol/constants';
import type { HostLink, HostTarget } from '../protocol/types';

import type { SessionErrorCode } from './types';

/** The companion forwards this endpoint to itself with `adb reverse`. */
export const USB_ENDPOINT: Endpoint = { address: '127.0.0.1', port: DEFAULT_PORT };

/** A link whose `connect` is pending, in a form that one phase can hand to the next. */
export interface HostDial {
  link: HostLink;
  /** `listener` is not called for a link that was closed locally. */
  onFailed(listener: (errorCode: SessionErrorCode) => void): Unsubscribe;
}

/** `link` emits nothing before its stream connects, so the caller can still add listeners. */
export function dialHost(link: HostLink, target: HostTarget): HostDial {
  const emitter = createEmitter<{ failed(errorCode: SessionErrorCode): void }>();
  void link.connect(target).then((result) => {
    if (result.status === 'failed' && result.failure.code !== 'cancelled') {
      emitter.emit('failed', result.failure.code);
    }
  });
  return { link, onFailed: (listener) => emitter.on('failed', listener) };
}

export function getEndpoints({ addresses, port }: DiscoveredHost): Endpoint[] {
  return addresses.map((address) => ({ address, port }));
}

/** Whether the network can explain `errorCode`. Any other failure would repeat on another dial. */
export function isTransientError(errorCode: SessionErrorCode): boolean {
  return errorCode === 'unreachable' || errorCode === 'connectionLost';
}
