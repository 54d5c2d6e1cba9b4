import ipaddr from 'ipaddr.js';

/**
 * The rate-limit key of `ip`: an IPv4 address, or the /64 prefix of an IPv6 address, since one
 * subscriber controls that whole prefix. Missing and malformed addresses share one key.
 */
export function getClientNetwork(ip: string | undefined): string {
  if (!ip || !ipaddr.isValid(ip)) {
    return 'unknown';
  }

  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
