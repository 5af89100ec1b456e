import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import type { ServiceName } from '@pilotlight/domain';
import ipaddr from 'ipaddr.js';
import { GatewayError } from './errors';

/** One shop's link to one outside service. */
export interface Endpoint<Settings> {
  service: ServiceName;
  shopId: string;
  settings: Settings;
  allowPrivate: boolean;
  /** Runs one exchange within the time limit, and keeps the connection's status true. */
  exchange<T>(
    work: (signal: AbortSignal) => Promise<T>,
    timeLimitMs?: number,
  ): Promise<T>;
}

const globalUnicastV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(ip: string): boolean {
  const address = ipaddr.process(ip);
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(globalUnicastV6))
  );
}

/** Connect only to what this returns: a second look-up of the name could be given another answer. */
export async function permittedAddresses(
  { service, allowPrivate }: Endpoint<unknown>,
  host: string,
  signal: AbortSignal,
): Promise<[LookupAddress, ...LookupAddress[]]> {
  const [first, ...others] = await Promise.race([
    lookup(host.replace(/^\[|\]$/g, ''), {
      all: true,
      order: 'ipv4first',
    }).catch(() => []),
    once(signal, 'abort').then(() => []),
  ]);
  if (!first)
    throw new GatewayError(
      service,
      'notSent',
      'could not be found. Check its address.',
    );
  if (
    !allowPrivate &&
    ![first, ...others].every(({ address }) => isPublicAddress(address))
  )
    throw new GatewayError(
      service,
      'notSent',
      'is on a private network, which this server may not reach.',
    );
  return [first, ...others];
}
