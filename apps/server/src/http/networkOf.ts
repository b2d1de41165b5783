import ipaddr from 'ipaddr.js';

/** Some proxies forward `192.0.2.7:50123` or `[2001:db8::7]:50123`. */
const withoutPort = (address: string): string => /^\[(.+)\]|^([^:]+):\d+$/.exec(address)?.slice(1).join('') ?? address;

/** What counts as one client for rate limits. With IPv6, every subscriber has a whole /64. */
export const networkOf = (address: string): string => {
  const host = withoutPort(address);
  if (!ipaddr.isValid(host)) return host;
  const parsed = ipaddr.process(host);
  return 'parts' in parsed ? `${parsed.parts.slice(0, 4).join(':')}/64` : parsed.toString();
};
