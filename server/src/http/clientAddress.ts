import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber owns a whole /64, so it counts as one address. */
export function normalizeAddress(address: string): string {
  // Some proxies append the port: `192.0.2.1:4711` or `[2001:db8::1]:4711`.
  const host = address.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) {
    return 'unknown';
  }
  const parsedAddress = ipaddr.process(host);
  return parsedAddress.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${parsedAddress.toString()}/64`).toString()
    : parsedAddress.toString();
}

/**
 * Returns the address that rate limits count against. Each trusted proxy appends one entry to
 * X-Forwarded-For; entries further left come from the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const hops = [...(context.req.header('X-Forwarded-For')?.split(',') ?? []), socketAddress];
  return normalizeAddress(hops.at(-1 - trustedProxyCount) ?? socketAddress);
}
