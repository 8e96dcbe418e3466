export interface DnsQuestion {
  type: DnsRecord['type'];
  name: string;
}

/** The record types that DNS-SD needs over IPv4. Names keep the sender's letter case. */
export type DnsRecord =
  | { type: 'PTR'; name: string; target: string }
  | { type: 'SRV'; name: string; target: string; port: number }
  | { type: 'TXT'; name: string; entries: string[] }
  | { type: 'A'; name: string; address: string };

export interface DnsCodec {
  encodeQuery(question: DnsQuestion): Uint8Array;
  /** Returns the answers and additionals, or null unless `bytes` is a well-formed reply. */
  decodeReply(bytes: Uint8Array): DnsRecord[] | null;
}
