import { CELLULAR, HOTSPOT, WIFI } from '../../../tests/support/discoveryHarness';

import {
  findInterfaceForAddress,
  getTransport,
  isOnLinkAddress,
  isUsableInterface,
} from './interfaces';

describe('isUsableInterface', () => {
  test.each([
    ['wlan0', '198.51.100.7', 'wifi'],
    ['eth0', '192.168.0.4', 'ethernet'],
    ['swlan0', '192.168.43.1', null],
    ['ap_br_wlan2', '10.178.3.77', null],
    ['wlan1', '172.31.0.1', null],
  ])('accepts %s at %s with network type %s', (name, address, networkType) => {
    expect(isUsableInterface({ name, address, prefixLength: 24, networkType })).toBe(true);
  });

  test.each([
    ['modem0', '10.1.2.3', 'cellular'],
    ['corp0', '10.8.0.2', 'vpn'],
    ['rmnet_data2', '10.1.2.3', null],
    ['r_rmnet_data0', '10.1.2.3', null],
    ['ccmni1', '10.1.2.3', null],
    ['clat4', '192.168.255.1', null],
    ['v4-wlan0', '192.0.0.4', 'wifi'],
    ['tun0', '10.8.0.2', null],
    ['unknown0', '100.64.0.9', null],
    ['unknown0', '172.32.0.1', null],
  ])('rejects %s at %s with network type %s', (name, address, networkType) => {
    expect(isUsableInterface({ name, address, prefixLength: 24, networkType })).toBe(false);
  });
});

describe('isOnLinkAddress', () => {
  test.each(['192.168.1.1', '192.168.1.254'])('accepts %s on 192.168.1.2/24', (address) => {
    expect(isOnLinkAddress(address, WIFI)).toBe(true);
  });

  test.each([
    ['another subnet', '192.168.2.1'],
    ['the network address', '192.168.1.0'],
    ['the broadcast address', '192.168.1.255'],
    ["the tablet's own address", '192.168.1.2'],
    ['an octet above 255', '192.168.0.266'],
    ['a missing octet', '192.168.1.'],
    ['IPv6', 'fe80::1'],
  ])('rejects %s', (_, address) => {
    expect(isOnLinkAddress(address, WIFI)).toBe(false);
  });

  test('accepts an address that ends in 255 inside a /22', () => {
    expect(isOnLinkAddress('192.168.2.255', { ...WIFI, prefixLength: 22 })).toBe(true);
  });

  test('accepts the other address of a /31', () => {
    expect(isOnLinkAddress('192.168.1.3', { ...WIFI, prefixLength: 31 })).toBe(true);
  });

  test.each(['127.0.0.1', '0.0.0.1', '224.0.0.251'])('rejects %s even on a /0', (address) => {
    expect(isOnLinkAddress(address, { ...WIFI, prefixLength: 0 })).toBe(false);
  });
});

describe('findInterfaceForAddress', () => {
  test('prefers the longest prefix', () => {
    const wideWifi = { ...WIFI, prefixLength: 16 };
    expect(findInterfaceForAddress('192.168.43.10', [wideWifi, HOTSPOT])).toBe(HOTSPOT);
  });

  test.each(['10.64.12.8', '127.0.0.1'])('finds no interface for %s', (address) => {
    expect(findInterfaceForAddress(address, [WIFI, CELLULAR])).toBeUndefined();
  });
});

test.each([
  ['192.168.43.10', 'hotspot'],
  ['192.168.1.10', 'wifi'],
  ['192.168.9.10', 'wifi'],
])('the transport to %s is %s', (address, expectedTransport) => {
  expect(getTransport(address, [WIFI, HOTSPOT, CELLULAR])).toBe(expectedTransport);
});
