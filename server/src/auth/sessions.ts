import {
  createHash,
  randomBytes,
  randomUUID,
  timingSafeEqual,
} from 'node:crypto';
import { declaredPart, Refusal, User, type SignedIn } from '@pilotlight/domain';
import { columnsOf } from '../db/tables';
import type { Services } from '../services';
import { issueAccessToken } from './accessTokens';

// A refresh token is `secret.generation.signature`, and only the secret's hash is stored. Each
// refresh gives the next generation. A token works until its successor has been used, so neither
// a lost reply, nor two tabs that refresh at once, nor a restored backup signs anyone out.

export const idleDays = 90;

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'You were signed out. Sign in again.');

const sha256 = (text: string) => createHash('sha256').update(text).digest();

function refreshTokenFor(
  { secrets }: Services,
  secret: string,
  generation: number,
) {
  return `${secret}.${generation}.${secrets.sign('refresh tokens', `${secret}.${generation}`)}`;
}

async function signedIn(
  services: Services,
  user: User,
  sessionId: string,
  refreshToken: string,
): Promise<SignedIn> {
  const accessToken = await issueAccessToken(services.secrets, user, sessionId);
  return { accessToken, refreshToken, user: declaredPart(User, user) };
}

export async function startSession(
  services: Services,
  user: User,
  deviceName = '',
): Promise<SignedIn> {
  const [id, secret] = [randomUUID(), randomBytes(32).toString('base64url')];
  await services.database.pool.query(
    'insert into sessions (shop_id, id, user_id, token_hash, device_name) values ($1, $2, $3, $4, $5)',
    [user.shopId, id, user.id, sha256(secret), deviceName],
  );
  return signedIn(services, user, id, refreshTokenFor(services, secret, 0));
}

/** The device and person behind a refresh token that is still good. The person may be deactivated. */
export async function findSession(services: Services, refreshToken: string) {
  const [secret = '', digits] = refreshToken.split('.');
  const generation = Number(digits);
  if (
    !timingSafeEqual(
      sha256(refreshToken),
      sha256(refreshTokenFor(services, secret, generation)),
    )
  )
    return undefined;
  const { rows } = await services.database.pool.query<
    User & { sessionId: string }
  >(
    `update sessions s set generation = $2, last_seen_at = now()
     from users u
     where (u.shop_id, u.id) = (s.shop_id, s.user_id) and s.token_hash = $1 and s.generation <= $2
       and s.last_seen_at > now() - make_interval(days => $3)
     returning s.id as "sessionId", ${columnsOf(User, 'u')}`,
    [sha256(secret), generation, idleDays],
  );
  if (!rows[0]) return undefined;
  const { sessionId, ...user } = rows[0];
  return {
    sessionId,
    user,
    successor: refreshTokenFor(services, secret, generation + 1),
  };
}

export async function renewSession(
  services: Services,
  refreshToken: string,
): Promise<SignedIn> {
  const session = await findSession(services, refreshToken);
  if (!session) throw signedOut();
  if (!session.user.active) {
    const fate = session.user.email === null ? 'deleted' : 'deactivated';
    throw new Refusal(401, 'deactivated', `Your account was ${fate}.`);
  }
  return signedIn(services, session.user, session.sessionId, session.successor);
}

export async function endSession(
  { database, wakeups }: Services,
  shopId: string,
  sessionId: string,
) {
  await database.pool.query(
    'delete from sessions where shop_id = $1 and id = $2',
    [shopId, sessionId],
  );
  wakeups.announce(shopId);
}
