import type { Endpoint } from '@/domain/protocol/byteStream';

const MAX_PORT = 65_535;

/** Returns null unless `args` is exactly one HOST:PORT. */
export function parseEndpointArgument(args: readonly string[]): Endpoint | null {
  const [, address, portText] = /^([^\s:/]+):(\d+)$/.exec(args.join(' ').trim()) ?? [];
  const port = Number(portText);
  return address && port >= 1 && port <= MAX_PORT ? { address, port } : null;
}
