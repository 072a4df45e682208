import { isIPv6 } from 'node:net';

const GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

/**
 * Returns the subject under which a client is rate-limited. An IPv6 client controls a whole /64 network, so all of
 * its addresses share one subject.
 */
export function getClientNetwork(ipAddress: string): string {
  const address = ipAddress.replace(/^::ffff:(?=\d+\.)|%.*$/gi, '');
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(GROUP_COUNT - head.length - tail.length).fill('0'), ...tail];
  const networkGroups = groups.slice(0, NETWORK_GROUP_COUNT).map((group) => parseInt(group, 16).toString(16));
  return `${networkGroups.join(':')}::/64`;
}
