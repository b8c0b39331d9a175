import ipaddr from 'ipaddr.js';

// A home or an office is usually given a /56, and can send from any address in it.
const IPV6_PREFIX = 56;

/** What limits per address are counted by: an IPv4 address, or an IPv6 prefix. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return String(
    parsed.kind() === 'ipv4'
      ? parsed
      : ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/${IPV6_PREFIX}`),
  );
}
