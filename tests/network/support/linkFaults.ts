import type { LinkEnd, NetworkNamespace } from './namespaces';

/** Two full-size packets. A larger bucket would pass a small frame with no serialization delay. */
const BURST_BYTE_COUNT = 3_100;

/** Limits what `end` sends. A packet is dropped once it would queue for over `maxQueueDelayMs`. */
export function setEgressRate(
  { namespace, interfaceName }: LinkEnd,
  rateBps: number,
  maxQueueDelayMs = 500,
): void {
  namespace.runCommand(
    `tc qdisc replace dev ${interfaceName} root tbf rate ${rateBps}bit burst ${BURST_BYTE_COUNT} latency ${maxQueueDelayMs}ms`,
  );
}

function addInputRule(namespace: NetworkNamespace, rule: string): void {
  namespace.runCommand(
    `nft add table inet faults; add chain inet faults input { type filter hook input priority 0; }; add rule inet faults input ${rule}`,
  );
}

/** Drops every packet on arrival at `ends`, so that no sender sees an error. Returns the undo. */
export function blackholeLink(ends: readonly LinkEnd[]): () => void {
  for (const end of ends) addInputRule(end.namespace, `iifname ${end.interfaceName} drop`);
  return () => ends.forEach((end) => end.namespace.runCommand('nft delete table inet faults'));
}

/** Answers each further segment of the connection to the local `port` with RST. */
export function resetConnection(namespace: NetworkNamespace, port: number): void {
  const socketList = namespace.runCommand(`ss -Htn state established sport = :${port}`);
  const peerPort = socketList.trim().match(/:(\d+)$/)?.[1];
  if (!peerPort) throw new Error(`No connection is established on port ${port}`);
  addInputRule(namespace, `tcp sport ${peerPort} reject with tcp reset`);
}
