import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = [
  'loopback',
  'private',
  'linkLocal',
  'uniqueLocal',
  'carrierGradeNat',
];
/** Some proxies write `192.0.2.7:51234` or `[2001:db8::1]:51234` in X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

function parseAddress(text = ''): ipaddr.IPv4 | ipaddr.IPv6 | null {
  const ip = text.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  return ipaddr.isValid(ip) ? ipaddr.process(ip) : null;
}

/** Whether `ip` cannot be reached from the internet, so that a peer with it is one of the operator's proxies. */
export function isPrivateAddress(ip: string): boolean {
  const address = parseAddress(ip);
  return address !== null && PRIVATE_RANGES.includes(address.range());
}

/**
 * The rate-limit key of `ip`: an IPv4 address, or the /64 prefix of an IPv6 address, since one
 * subscriber controls that whole prefix. Missing and malformed addresses share one key.
 */
export function getClientNetwork(ip: string | undefined): string {
  const address = parseAddress(ip);
  if (!address) {
    return 'unknown';
  }

  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
