export const SERVICE_TYPE = '_sparepane._tcp.local';
export const MDNS_ENDPOINT = { address: '224.0.0.251', port: 5353 };

export const QUERY_INTERVAL_MS = 2_000;
/** A host, or one address of a host, expires this long after the last reply that named it. */
export const HOST_TIMEOUT_MS = 10_000;

export const MAX_HOST_COUNT = 64;
/** Per host. All of them are dialed concurrently. */
export const MAX_ADDRESS_COUNT = 8;
