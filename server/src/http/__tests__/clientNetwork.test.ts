import { describe, expect, it } from 'vitest';
import { getClientNetwork } from '../clientNetwork.js';

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['fe80::1%eth0', 'fe80::'],
    ['malformed', 'unknown'],
    [undefined, 'unknown'],
  ])('maps %s to %s', (ip, expectedNetwork) => {
    expect(getClientNetwork(ip)).toBe(expectedNetwork);
  });
});
