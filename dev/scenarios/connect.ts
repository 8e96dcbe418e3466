import { DAY_MS } from '@/domain/billing/entitlement';
import { MAX_HOST_COUNT } from '@/domain/discovery/constants';

import { seedPairing } from '../seedStorage';

import { pairedScenario } from './pairing';
import type { Scenario } from './types';

const HOUR_MS = DAY_MS / 24;

/** Two paired Macs nearby, one that is away, and a new one. Only the one away connects automatically. */
const severalHostsScenario: Scenario = async (simulation) => {
  const { fakeHost, fakeLan, addHost } = simulation;
  const absentHost = addHost('Travel MacBook Air');
  fakeLan.detachHost(absentHost);
  addHost('Mac mini');
  await seedPairing(simulation, fakeHost, {
    autoConnect: false,
    lastConnectedAt: Date.now() - HOUR_MS,
  });
  await seedPairing(simulation, addHost('Office iMac'), {
    autoConnect: false,
    lastConnectedAt: Date.now() - 3 * DAY_MS,
    lastTransport: 'usb',
  });
  await seedPairing(simulation, absentHost, {
    lastConnectedAt: Date.now() - 29 * DAY_MS,
    lastTransport: 'hotspot',
  });
};

const unreachableScenario: Scenario = ({ fakeLan, fakeHost }) => {
  fakeLan.detachHost(fakeHost);
  fakeLan.attachHost(fakeHost, { isReachable: false });
};

export const connectScenarios = {
  'first-run': () => {},
  'no-host': ({ fakeHost }) => fakeHost.setRunning(false),
  'no-network': ({ fakeLan }) => fakeLan.setSegmentUp('wifi', false),
  'permission-request': ({ fakeLan }) => fakeLan.setPermission('undetermined', 'granted'),
  'permission-denied': ({ fakeLan }) => fakeLan.setPermission('denied', 'denied'),
  'several-hosts': severalHostsScenario,
  countdown: async (simulation) => {
    await severalHostsScenario(simulation);
    await pairedScenario(simulation);
  },
  'many-hosts': ({ addHost }) => {
    for (let number = 2; number <= MAX_HOST_COUNT; number++) addHost(`Lab iMac ${number}`);
  },
  'unusual-names': ({ addHost }) => {
    addHost('Studio MacBook Pro');
    addHost('ماك بوك المكتب');
    addHost('Second-floor editing suite Mac Studio (2025), color grading');
  },
  unreachable: unreachableScenario,
  'paired-unreachable': async (simulation) => {
    await pairedScenario(simulation);
    await unreachableScenario(simulation);
  },
  'host-busy': ({ fakeHost }) => fakeHost.setBusy(true),
  'version-mismatch': ({ fakeHost }) => fakeHost.setProtocolVersion(0),
  'identity-changed': async (simulation) => {
    await pairedScenario(simulation);
    simulation.fakeHost.replaceHandshakeKey();
  },
  'name-clash': async (simulation) => {
    const formerHost = simulation.addHost(simulation.fakeHost.hostName);
    simulation.fakeLan.detachHost(formerHost);
    await seedPairing(simulation, formerHost);
  },
  'video-unsupported': async (simulation) => {
    await pairedScenario(simulation);
    const { videoDecoder } = simulation.services;
    const configureDecoder = videoDecoder.configure.bind(videoDecoder);
    // The preview's decoder has no HEVC.
    videoDecoder.configure = (config) => configureDecoder({ ...config, codec: 'hevc' });
  },
  folded: ({ fakeDevice }) => fakeDevice.setFolded(true),
} satisfies Record<string, Scenario>;
