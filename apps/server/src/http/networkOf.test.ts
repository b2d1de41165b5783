import { expect, test } from 'vitest';

import { networkOf } from './networkOf';

const NETWORKS = [
  ['192.0.2.7', '192.0.2.7:50123', '::ffff:192.0.2.7', '[::ffff:c000:207]:1'],
  ['192.0.2.8'],
  ['2001:db8::1', '2001:DB8:0:0:ffff:1:2:3', '[2001:db8::7]:443', '[2001:db8::7]'],
  ['2001:db8:0:1::1'],
  ['unknown'],
];

test('a client is an IPv4 address or an IPv6 /64, however it is written and from whatever port', () => {
  const keys = NETWORKS.map((addresses) => [...new Set(addresses.map(networkOf))]);
  expect(keys.map(({ length }) => length)).toEqual(NETWORKS.map(() => 1));
  expect(new Set(keys.flat()).size).toBe(NETWORKS.length);
});
