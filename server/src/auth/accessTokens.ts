import { webcrypto } from 'node:crypto';
import { Refusal, type User } from '@pilotlight/domain';
import type { Request } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Secrets } from '../db/secrets';
import { TooManyRequests } from '../http/rateLimits';
import type { Caller } from '../http/route';
import type { Services } from '../services';
import { accessChanged } from '../store';

type Claims = Omit<Caller, 'id'> & { sub: string };

/** Counted in each process, so that it costs a request nothing. */
export const requestsByDevice = new RateLimiterMemory({
  points: 30_000,
  duration: 60,
});

const keys = new WeakMap<Secrets, Promise<webcrypto.CryptoKey>>();

function signingKey(secrets: Secrets) {
  const key =
    keys.get(secrets) ??
    webcrypto.subtle.importKey(
      'raw',
      secrets.keyFor('access tokens'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keys.set(secrets, key);
  return key;
}

export async function issueAccessToken(
  secrets: Secrets,
  user: User,
  sessionId: string,
): Promise<string> {
  const { id: sub, shopId, role, permissions, accessVersion } = user;
  const claims = {
    sub,
    shopId,
    sessionId,
    role,
    permissions,
    accessVersion,
  } satisfies Claims;
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt()
    .setExpirationTime('15m')
    .sign(await signingKey(secrets));
}

/** Refuses a token whose device was signed out, or whose person's access has changed since. */
export async function confirmAccess({ database }: Services, caller: Caller) {
  // The rights are compared too, because after a restore a version can be given out a second time.
  const { rows } = await database.pool.query<{ isStale: boolean }>({
    name: 'confirm-access',
    text: `select s.last_seen_at < now() - interval '1 minute' as "isStale"
           from sessions s join users u on (u.shop_id, u.id) = (s.shop_id, s.user_id)
           where s.shop_id = $1 and s.id = $2 and u.access_version = $3 and u.active
             and u.role = $4 and u.permissions = $5`,
    values: [
      caller.shopId,
      caller.sessionId,
      caller.accessVersion,
      caller.role,
      caller.permissions,
    ],
  });
  if (!rows[0]) throw accessChanged();
  if (rows[0].isStale) {
    await database.pool.query(
      'update sessions set last_seen_at = now() where shop_id = $1 and id = $2',
      [caller.shopId, caller.sessionId],
    );
  }
}

export async function authenticate(
  services: Services,
  request: Request,
): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!token) throw new Refusal(401, 'unauthorized', 'Sign in first.');
  const { payload } = await jwtVerify<Claims>(
    token,
    await signingKey(services.secrets),
    { algorithms: ['HS256'] },
  ).catch(() => {
    throw accessChanged();
  });
  const {
    sub: id,
    shopId,
    sessionId,
    role,
    permissions,
    accessVersion,
  } = payload;
  const caller = { id, shopId, sessionId, role, permissions, accessVersion };
  await requestsByDevice.consume(sessionId).catch(() => {
    throw new TooManyRequests(60);
  });
  await confirmAccess(services, caller);
  return caller;
}
