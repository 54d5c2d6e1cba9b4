import { describe, expect, it } from 'vitest';
import { getClientNetwork, isPrivateAddress } from '../clientNetwork.js';

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['192.0.2.7:51234', '192.0.2.7'],
    ['[2001:db8:1:2::6]:51234', '2001:db8:1:2::'],
    ['[2001:db8:1:2::6]', '2001:db8:1:2::'],
    ['fe80::1%eth0', 'fe80::'],
    ['malformed', 'unknown'],
    [undefined, 'unknown'],
  ])('maps %s to %s', (ip, expectedNetwork) => {
    expect(getClientNetwork(ip)).toBe(expectedNetwork);
  });
});

describe('isPrivateAddress', () => {
  it.each([
    ['::1', true],
    ['::ffff:10.0.0.4', true],
    ['172.17.0.1:443', true],
    ['fd00::1', true],
    ['192.0.2.7', false],
    ['2001:db8::1', false],
    ['malformed', false],
  ])('for %s is %s', (ip, isPrivate) => {
    expect(isPrivateAddress(ip)).toBe(isPrivate);
  });
});
