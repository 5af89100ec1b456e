import { countOf, Refusal } from '@pilotlight/domain';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import type { Secrets } from '../db/secrets';

export interface RateLimit {
  name: string;
  most: number;
  perSeconds: number;
}

export class TooManyRequests extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super(
      429,
      'rate_limited',
      `Too many tries. Try again in ${countOf(minutes, 'minute')}.`,
    );
  }
}

/** One household or phone has a whole IPv6 /64 to itself. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

function refuseBeyond(most: number, usage: RateLimiterRes | null) {
  if (usage && usage.consumedPoints > most)
    throw new TooManyRequests(
      Math.max(1, Math.ceil(usage.msBeforeNext / 1000)),
    );
}

/** Counts in the database, so that every server process shares them. */
export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
  ) {}

  /** Counts one use, and refuses it if it is past the limit. */
  async spend(limit: RateLimit, key: string) {
    refuseBeyond(
      limit.most,
      await this.limiterFor(limit).penalty(this.hashed(key)),
    );
  }

  /** Refuses if the limit is used up, and counts nothing. */
  async check(limit: RateLimit, key: string) {
    refuseBeyond(
      limit.most - 1,
      await this.limiterFor(limit).get(this.hashed(key)),
    );
  }

  async forgetExpired() {
    await this.database.pool.query(
      'delete from rate_limits where expire < $1',
      [Date.now()],
    );
  }

  private hashed(key: string) {
    return this.secrets.sign('rate limits', key);
  }

  private limiterFor({ name, most, perSeconds }: RateLimit) {
    const limiter =
      this.limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: most,
        duration: perSeconds,
      });
    this.limiters.set(name, limiter);
    return limiter;
  }
}
