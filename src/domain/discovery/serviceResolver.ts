import { MAX_ADDRESS_COUNT, MAX_HOST_COUNT, SERVICE_TYPE } from './constants';
import type { DnsQuestion, DnsRecord } from './dns';
import { isOnLinkAddress } from './interfaces';
import { parseTxtRecord } from './txtRecord';
import type { DiscoveredHost, NetworkInterfaceInfo } from './types';

const INSTANCE_SUFFIX = `.${SERVICE_TYPE}`;
/** SRV, TXT and A for each host. */
const MAX_QUESTION_COUNT = 3 * MAX_HOST_COUNT;

export type ResolvedService = Omit<DiscoveredHost, 'seenAt'>;

interface PendingInstance {
  name: string;
  srv?: { target: string; port: number };
  txtEntries?: string[];
  addresses: string[];
}

interface ServiceResolver {
  /** Returns the services that `records` completes, and the follow-up questions not asked yet. */
  addReply(records: readonly DnsRecord[]): {
    services: ResolvedService[];
    questions: DnsQuestion[];
  };
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function getInstanceName(record: DnsRecord): string | null {
  if (record.type === 'A') return null;
  if (record.type === 'PTR' && !isSameName(record.name, SERVICE_TYPE)) return null;
  const name = record.type === 'PTR' ? record.target : record.name;
  return name.toLowerCase().endsWith(INSTANCE_SUFFIX) ? name : null;
}

function listMissingRecords({ name, srv, txtEntries, addresses }: PendingInstance): DnsQuestion[] {
  const questions: DnsQuestion[] = [];
  if (!srv) questions.push({ type: 'SRV', name });
  if (!txtEntries) questions.push({ type: 'TXT', name });
  if (srv && addresses.length === 0) questions.push({ type: 'A', name: srv.target });
  return questions;
}

/** Returns null if the port or the TXT record of a complete `instance` is invalid. */
function createService(instance: PendingInstance): ResolvedService | null {
  const { name, srv, txtEntries = [], addresses } = instance;
  const serviceName = name.slice(0, -INSTANCE_SUFFIX.length);
  const txtFields = parseTxtRecord(txtEntries, serviceName);
  if (!txtFields || !srv?.port) return null;
  return { ...txtFields, serviceName, addresses, port: srv.port };
}

/**
 * Joins the records that one interface receives during one query round. Nothing is cached across
 * rounds, so a service is only ever reported from fresh records.
 */
export function createServiceResolver(networkInterface: NetworkInterfaceInfo): ServiceResolver {
  const pendingInstances = new Map<string, PendingInstance>();
  const askedQuestionKeys = new Set<string>();

  function addInstanceRecord(record: DnsRecord): void {
    const name = getInstanceName(record);
    if (name === null) return;
    const instance = pendingInstances.get(name.toLowerCase()) ?? { name, addresses: [] };
    pendingInstances.set(name.toLowerCase(), instance);
    if (record.type === 'SRV') instance.srv = record;
    if (record.type === 'TXT') instance.txtEntries = record.entries;
  }

  function findAddresses(records: readonly DnsRecord[], target: string): string[] {
    const addresses = records
      .flatMap((record) =>
        record.type === 'A' && isSameName(record.name, target) ? [record.address] : [],
      )
      .filter((address) => isOnLinkAddress(address, networkInterface));
    return [...new Set(addresses)].slice(0, MAX_ADDRESS_COUNT);
  }

  /** Returns false if `question` was asked in this round, or the round's limit is reached. */
  function registerQuestion({ type, name }: DnsQuestion): boolean {
    const key = `${type} ${name.toLowerCase()}`;
    if (askedQuestionKeys.has(key) || askedQuestionKeys.size >= MAX_QUESTION_COUNT) return false;
    askedQuestionKeys.add(key);
    return true;
  }

  return {
    addReply(records) {
      records.forEach(addInstanceRecord);
      const services: ResolvedService[] = [];
      const questions: DnsQuestion[] = [];
      let incompleteCount = 0;

      for (const [key, instance] of pendingInstances) {
        if (instance.srv && instance.addresses.length === 0) {
          instance.addresses = findAddresses(records, instance.srv.target);
        }
        const missingRecords = listMissingRecords(instance);
        if (missingRecords.length === 0) {
          pendingInstances.delete(key);
          const service = createService(instance);
          if (service) services.push(service);
        } else if (incompleteCount < MAX_HOST_COUNT) {
          incompleteCount += 1;
          questions.push(...missingRecords.filter(registerQuestion));
        } else {
          pendingInstances.delete(key);
        }
      }
      return { services, questions };
    },
  };
}
