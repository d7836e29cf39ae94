import { isIPv6, SocketAddress } from 'node:net';

const GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/**
 * What a rate limit counts as one client: an IPv4 address, or the /64 prefix of an IPv6 address,
 * since one subscriber can use every address of a prefix. Any other text is returned unchanged.
 */
export function normalizeClientAddress(address: string): string {
  if (!isIPv6(address)) return address;
  const canonicalAddress = new SocketAddress({ address, family: 'ipv6' }).address;
  const mappedIpv4Address = /\d+(\.\d+){3}$/.exec(canonicalAddress)?.[0];
  if (mappedIpv4Address !== undefined) return mappedIpv4Address;

  const [head = [], tail = []] = canonicalAddress
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...zeroGroups, ...tail].slice(0, PREFIX_GROUP_COUNT).join(':')}::/64`;
}
