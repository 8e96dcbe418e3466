import { base64 } from '@scure/base';

import { createEmitter, type Subscribable } from '../events';
import type { CryptoPrimitives } from '../protocol/cryptoPrimitives';
import { computeFingerprint } from '../protocol/fingerprint';
import type { AuthenticatedHost } from '../protocol/types';

import { parseDisplayName } from './displayName';
import { type PairedHost, pairedHostSchema, type Transport } from './pairedHost';
import { decodeStoredKey } from './storedKey';
import type { RecordStorage } from './types';
import { createUpdateQueue } from './updateQueue';

const KEY_PREFIX = 'pairedHost/';

interface PairedHostEvents {
  changed(): void;
  /** Emitted before the `changed` of the same removal. */
  forgotten(hostId: string): void;
}

type HostIdentity = Omit<AuthenticatedHost, 'endpoint'>;

/** Each update resolves to false, and leaves `hosts` unchanged, if its write fails. */
export interface PairedHostRepository extends Subscribable<PairedHostEvents> {
  /** Most recently connected first. */
  readonly hosts: PairedHost[];
  findHost(hostId: string): PairedHost | undefined;
  /** Stores an approved pairing. A host that was paired before keeps its name and `autoConnect`. */
  savePairing(host: HostIdentity, transport: Transport, autoConnect: boolean): Promise<boolean>;
  /** Never creates a record, so that it cannot undo a concurrent `forgetHost`. */
  recordConnection(host: HostIdentity, transport: Transport): Promise<boolean>;
  /** Also resolves to false if `parseDisplayName` refuses `text`. */
  renameHost(hostId: string, text: string): Promise<boolean>;
  setAutoConnect(hostId: string, autoConnect: boolean): Promise<boolean>;
  forgetHost(hostId: string): Promise<boolean>;
}

export function writePairedHost(recordStorage: RecordStorage, host: PairedHost): Promise<void> {
  return recordStorage.writeRecord(KEY_PREFIX + host.id, host);
}

export function createPairedHost(
  host: HostIdentity,
  transport: Transport,
  autoConnect: boolean,
): PairedHost {
  return {
    id: host.fingerprint,
    displayName: host.hostName,
    hostName: host.hostName,
    hostPublicKey: base64.encode(host.publicKey),
    pairedAt: Date.now(),
    lastConnectedAt: Date.now(),
    autoConnect,
    lastTransport: transport,
  };
}

/** `displayName` follows the host's own name until the user renames it. */
function applyConnection(paired: PairedHost, hostName: string, transport: Transport): PairedHost {
  const isRenamed = paired.displayName !== paired.hostName;
  return {
    ...paired,
    displayName: isRenamed ? paired.displayName : hostName,
    hostName,
    lastConnectedAt: Date.now(),
    lastTransport: transport,
  };
}

function hasMatchingFingerprint(crypto: CryptoPrimitives, host: PairedHost): boolean {
  const publicKey = decodeStoredKey(host.hostPublicKey);
  return publicKey !== null && computeFingerprint(crypto, publicKey) === host.id;
}

function sortByRecency(hosts: PairedHost[]): PairedHost[] {
  return [...hosts].sort(
    (first, second) =>
      (second.lastConnectedAt ?? 0) - (first.lastConnectedAt ?? 0) ||
      second.pairedAt - first.pairedAt,
  );
}

/** Writes nothing while loading. A record whose `id` is not its key's fingerprint is corrupt. */
export async function loadPairedHostRepository(
  crypto: CryptoPrimitives,
  recordStorage: RecordStorage,
): Promise<PairedHostRepository> {
  const emitter = createEmitter<PairedHostEvents>();
  const enqueueUpdate = createUpdateQueue();
  const records = await recordStorage.readRecords(KEY_PREFIX, pairedHostSchema);
  let hosts = sortByRecency(records.filter((host) => hasMatchingFingerprint(crypto, host)));

  function findHost(hostId: string): PairedHost | undefined {
    return hosts.find((host) => host.id === hostId);
  }

  async function putHost(host: PairedHost): Promise<void> {
    await writePairedHost(recordStorage, host);
    hosts = sortByRecency(
      findHost(host.id)
        ? hosts.map((other) => (other.id === host.id ? host : other))
        : [host, ...hosts],
    );
    emitter.emit('changed');
  }

  function updateHost(hostId: string, update: (host: PairedHost) => PairedHost): Promise<boolean> {
    return enqueueUpdate(async () => {
      const host = findHost(hostId);
      if (host) await putHost(update(host));
    });
  }

  return {
    on: emitter.on,
    get hosts() {
      return hosts;
    },
    findHost,
    savePairing: (host, transport, autoConnect) =>
      enqueueUpdate(() => {
        const paired = findHost(host.fingerprint);
        return putHost(
          paired
            ? { ...applyConnection(paired, host.hostName, transport), pairedAt: Date.now() }
            : createPairedHost(host, transport, autoConnect),
        );
      }),
    recordConnection: (host, transport) =>
      updateHost(host.fingerprint, (paired) => applyConnection(paired, host.hostName, transport)),
    async renameHost(hostId, text) {
      const result = parseDisplayName(text);
      if (result.status !== 'valid') return false;
      return updateHost(hostId, (host) => ({ ...host, displayName: result.displayName }));
    },
    setAutoConnect: (hostId, autoConnect) =>
      updateHost(hostId, (host) => ({ ...host, autoConnect })),
    forgetHost: (hostId) =>
      enqueueUpdate(async () => {
        await recordStorage.removeRecord(KEY_PREFIX + hostId);
        hosts = hosts.filter((host) => host.id !== hostId);
        emitter.emit('forgotten', hostId);
        emitter.emit('changed');
      }),
  };
}
