import type { NetworkInterfaceInfo } from './types';

/**
 * Modem, 464XLAT and tunnel interfaces. ConnectivityManager omits some, such as the one for VoLTE,
 * and they often have a private address, so only the name distinguishes them from a hotspot.
 */
const CELLULAR_OR_TUNNEL_NAME =
  /rmnet|^(ccmni|ccemni|pdp|seth|sipa|umts|wwan|clat|v4-|epdg|ipsec|tun|tap|ppp|wg|dummy)/;

type Subnet = Pick<NetworkInterfaceInfo, 'address' | 'prefixLength'>;

const PRIVATE_SUBNETS: Subnet[] = [
  { address: '10.0.0.0', prefixLength: 8 },
  { address: '172.16.0.0', prefixLength: 12 },
  { address: '192.168.0.0', prefixLength: 16 },
];

/** "This network", loopback, and multicast with everything above it. */
const RESERVED_SUBNETS: Subnet[] = [
  { address: '0.0.0.0', prefixLength: 8 },
  { address: '127.0.0.0', prefixLength: 8 },
  { address: '224.0.0.0', prefixLength: 3 },
];

/** Returns `address` as an unsigned 32-bit integer, or NaN unless it is dotted-decimal IPv4. */
function parseAddress(address: string): number {
  const octets = address.split('.').map((text) => (/^\d{1,3}$/.test(text) ? Number(text) : NaN));
  if (octets.length !== 4 || octets.some((octet) => octet > 255)) return NaN;
  return octets.reduce((value, octet) => value * 256 + octet);
}

function countAddresses(subnet: Subnet): number {
  return 2 ** (32 - subnet.prefixLength);
}

function isInSubnet(address: string, subnet: Subnet): boolean {
  const addressCount = countAddresses(subnet);
  return (
    Math.floor(parseAddress(address) / addressCount) ===
    Math.floor(parseAddress(subnet.address) / addressCount)
  );
}

/** Whether a host can be on `networkInterface`: it is Wi-Fi, Ethernet or the tablet's hotspot. */
export function isUsableInterface({ name, address, networkType }: NetworkInterfaceInfo): boolean {
  if (CELLULAR_OR_TUNNEL_NAME.test(name)) return false;
  if (networkType === null) return PRIVATE_SUBNETS.some((subnet) => isInSubnet(address, subnet));
  return networkType === 'wifi' || networkType === 'ethernet';
}

/** Whether `address` can belong to another device that `networkInterface` reaches without a router. */
export function isOnLinkAddress(address: string, networkInterface: NetworkInterfaceInfo): boolean {
  if (!isInSubnet(address, networkInterface) || address === networkInterface.address) return false;
  if (RESERVED_SUBNETS.some((subnet) => isInSubnet(address, subnet))) return false;
  // The first and last address are the network and broadcast address, except in a /31 (RFC 3021).
  const addressCount = countAddresses(networkInterface);
  const addressIndex = parseAddress(address) % addressCount;
  return addressCount === 2 || (addressIndex > 0 && addressIndex < addressCount - 1);
}

/** Returns the usable interface with the longest prefix on which `address` is on-link. */
export function findInterfaceForAddress(
  address: string,
  interfaces: readonly NetworkInterfaceInfo[],
): NetworkInterfaceInfo | undefined {
  return interfaces
    .filter((candidate) => isUsableInterface(candidate) && isOnLinkAddress(address, candidate))
    .sort((first, second) => second.prefixLength - first.prefixLength)[0];
}

export function getTransport(
  address: string,
  interfaces: readonly NetworkInterfaceInfo[],
): 'wifi' | 'hotspot' {
  return findInterfaceForAddress(address, interfaces)?.networkType === null ? 'hotspot' : 'wifi';
}
