import { isIPv4, isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** One subscriber holds a whole /64, which is the first four groups. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns undefined when `text` is not an IP address. Some proxies append the client's port. */
function normalizeAddress(text: string): string | undefined {
  const address = text
    .trim()
    .toLowerCase()
    .replace(/^\[(.+)\](:\d+)?$/, '$1')
    .replace(/^(?:::ffff:)?(\d+\.[\d.]+)(:\d+)?$/, '$1');
  if (isIPv4(address)) return address;
  if (isIPv6(address)) return expandIPv6(address).split(':', IPV6_PREFIX_GROUP_COUNT).join(':');
  return undefined;
}

/**
 * Identifies a client for rate limiting. Each proxy appends its peer to `X-Forwarded-For`, so only
 * the last `trustedProxyCount` entries cannot be forged by the client.
 */
export function getClientKey(context: Context, trustedProxyCount: number): string {
  const peerKey = normalizeAddress(getConnInfo(context).remote.address ?? '') ?? 'unknown';
  if (trustedProxyCount === 0) return peerKey;
  const forwardedAddress = context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount);
  return normalizeAddress(forwardedAddress ?? '') ?? peerKey;
}
