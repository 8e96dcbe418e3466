import { createHostDiscovery } from '@/domain/discovery/hostDiscovery';
import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';
import { createHostLinkFactory } from '@/domain/protocol/hostLink';
import { dnsCodec } from '@/services/dnsCodec';
import type { Services } from '@/services/types';

import { version } from '../package.json';

import { FakeBilling } from './fakeBilling';
import { FakeDevice } from './fakeDevice';
import { createFakeHost } from './fakeHost';
import { FakeStorage } from './fakeStorage';
import { FakeSystemUi } from './fakeSystemUi';
import type { FakeHost, FakeHostOptions } from './host/types';
import { createFakeLan } from './network/fakeLan';
import type { FakeLan, HostAttachment } from './network/types';

/** The time that a simulated Mac takes to start advertising itself. */
export const APPEAR_DELAY_MS = 500;

/** The parts that differ between Jest and the browser preview. */
type SimulationOptions = Pick<Services, 'videoDecoder' | 'VideoSurface' | 'PointerCapture'> &
  Pick<FakeHostOptions, 'createFrameSource'> & { crypto: CryptoPrimitives };

/** A tablet, a network, a Mac and a store in memory, around the real protocol and discovery code. */
export interface Simulation {
  services: Services;
  fakeHost: FakeHost;
  fakeLan: FakeLan;
  fakeBilling: FakeBilling;
  fakeDevice: FakeDevice;
  fakeSystemUi: FakeSystemUi;
  fakeStorage: FakeStorage;
  fakeKeyStore: FakeStorage;
  /** Attaches another simulated Mac to the network. */
  addHost(hostName: string, attachment?: HostAttachment): FakeHost;
}

export function createSimulation(options: SimulationOptions): Simulation {
  const { crypto, createFrameSource, videoDecoder, VideoSurface, PointerCapture } = options;
  const fakeLan = createFakeLan();
  const fakeBilling = new FakeBilling();
  const fakeDevice = new FakeDevice();
  const fakeSystemUi = new FakeSystemUi();
  const fakeStorage = new FakeStorage();
  const fakeKeyStore = new FakeStorage();

  function addHost(hostName: string, attachment?: HostAttachment): FakeHost {
    const host = createFakeHost({
      crypto,
      hostName,
      createFrameSource,
      appearDelayMs: APPEAR_DELAY_MS,
    });
    fakeLan.attachHost(host, attachment);
    return host;
  }

  return {
    services: {
      appVersion: version,
      getLocale: () => 'en-US',
      crypto,
      storage: fakeStorage,
      keyStore: fakeKeyStore,
      network: fakeLan.network,
      discovery: createHostDiscovery(fakeLan.network, dnsCodec),
      createHostLink: createHostLinkFactory(crypto, fakeLan.dial),
      billing: fakeBilling,
      device: fakeDevice,
      systemUi: fakeSystemUi,
      videoDecoder,
      VideoSurface,
      PointerCapture,
    },
    fakeHost: addHost('Studio MacBook Pro'),
    fakeLan,
    fakeBilling,
    fakeDevice,
    fakeSystemUi,
    fakeStorage,
    fakeKeyStore,
    addHost,
  };
}
