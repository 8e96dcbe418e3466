import { getTransport } from '../discovery/interfaces';
import type { DiscoveredHost } from '../discovery/types';
import type { AuthenticatedHost, HostLink } from '../protocol/types';
import type { Transport } from '../storage/pairedHost';
import type { PairedHostRepository } from '../storage/pairedHostRepository';
import type { Preferences } from '../storage/preferences';
import type { VideoReceiver } from '../video/videoReceiver';

import type { HostBrowser } from './hostBrowser';
import { USB_ENDPOINT } from './hostDial';
import type { SessionHost } from './types';

/** What every phase of a connection shares. */
export interface SessionContext {
  browser: HostBrowser;
  pairedHosts: PairedHostRepository;
  receiver: VideoReceiver;
  /** Returns a new link that reports the tablet's current display and preferred quality. */
  createLink(): HostLink;
  getPreferences(): Preferences;
}

function findTransport(browser: HostBrowser, address: string): Transport {
  if (address === USB_ENDPOINT.address) return 'usb';
  return getTransport(address, browser.state.interfaces ?? []);
}

export function describeHost(browser: HostBrowser, host: AuthenticatedHost): SessionHost {
  const transport = findTransport(browser, host.endpoint.address);
  return { hostId: host.fingerprint, hostName: host.hostName, transport };
}

/** The transport is that of the first address, until a handshake settles which one is used. */
export function describeDiscoveredHost(browser: HostBrowser, host: DiscoveredHost): SessionHost {
  const transport = findTransport(browser, host.addresses[0] ?? '');
  return { hostId: host.fingerprint, hostName: host.hostName, transport };
}
