// The app without its screens, on real sockets. It is a separate process because a Node process
// cannot change its network namespace. `startTablet` drives it.
import { createHostDiscovery } from '@/domain/discovery/hostDiscovery';
import { createHostLinkFactory } from '@/domain/protocol/hostLink';
import type { HostLinkFactory } from '@/domain/protocol/types';
import { dnsCodec } from '@/services/dnsCodec';
import { loadStores } from '@/stores/loadStores';

import { FakeVideoDecoder } from '../../../dev/fakeVideoDecoder';
import { nodeLocalNetwork } from '../../../dev/network/nodeLocalNetwork';
import { dialNodeStream } from '../../../dev/network/nodeStream';
import { nodeCrypto } from '../../../dev/nodeCrypto';
import { createSimulation } from '../../../dev/simulation';

import type { TabletCommand, TabletEventData } from './tablet';

function reportEvent(event: TabletEventData): void {
  process.send!({ ...event, timeMs: Date.now() });
}

const createHostLink: HostLinkFactory = (tablet) => {
  const link = createHostLinkFactory(nodeCrypto, dialNodeStream)(tablet);
  link.on('accepted', ({ endpoint }) => reportEvent({ type: 'linkAccepted', endpoint }));
  link.on('stalled', () => reportEvent({ type: 'linkStalled' }));
  link.on('closed', ({ code }) => reportEvent({ type: 'linkClosed', code }));
  return link;
};

async function runTablet(): Promise<void> {
  const videoDecoder = new FakeVideoDecoder();
  videoDecoder.setSurface(true);
  videoDecoder.on('frameDecoded', () => reportEvent({ type: 'frameDecoded' }));

  const discovery = createHostDiscovery(nodeLocalNetwork, dnsCodec);
  discovery.on('found', (host) => reportEvent({ type: 'found', host }));
  discovery.on('lost', (host) => reportEvent({ type: 'lost', host }));

  const { services, fakeDevice } = createSimulation({
    crypto: nodeCrypto,
    videoDecoder,
    VideoSurface: () => null,
    PointerCapture: () => null,
  });
  // A small display keeps the companion's software encoder light.
  fakeDevice.setDisplayMetrics({ widthPx: 640, heightPx: 400 });
  const stores = await loadStores({
    ...services,
    network: nodeLocalNetwork,
    discovery,
    createHostLink,
  });
  stores.session.subscribe(({ session }, previous) => {
    if (session !== previous.session) reportEvent({ type: 'session', session });
  });
  process.on('message', ({ hostId }: TabletCommand) => {
    stores.sessionController.connectToHost(hostId);
  });

  reportEvent({ type: 'started' });
  stores.sessionController.showHostList('connect');
}

void runTablet();
