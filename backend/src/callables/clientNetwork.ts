import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;

/** One subscriber has a whole /64, and can send each request from another address in it. */
function getIpv6Prefix(address: string): string {
  const omittedCount = IPV6_GROUP_COUNT - address.split(':').filter(Boolean).length;
  const groups = address.replace('::', ':0:'.repeat(omittedCount)).split(':').filter(Boolean);
  return `${groups.slice(0, IPV6_GROUP_COUNT / 2).join(':')}::/64`;
}

/**
 * The caller's IPv4 address or IPv6 prefix, from the entry that Google's front end appends to
 * `X-Forwarded-For`. `request.ip` is the first entry, which the caller can set.
 */
export function parseClientNetwork(forwardedFor: string | undefined): string | undefined {
  const address = forwardedFor?.split(',').at(-1)?.trim();
  return address && isIPv6(address) ? getIpv6Prefix(address) : address;
}
