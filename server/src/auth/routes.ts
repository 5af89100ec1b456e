import { randomUUID } from 'node:crypto';
import {
  forbidden,
  foundShop,
  Refusal,
  signInInput,
  signUpInput,
  User,
} from '@pilotlight/domain';
import { columnsOf } from '../db/tables';
import { networkOf, type RateLimit } from '../http/rateLimits';
import { publicRoute } from '../http/route';
import { onBehalfOf } from '../store';
import {
  clearCookie,
  presentedToken,
  refreshTokenBody,
  withCookie,
} from './cookie';
import { hashPassword, isPassword, storePassword } from './passwords';
import {
  endSession,
  findSession,
  renewSession,
  startSession,
} from './sessions';
import { judgeGuess } from './throttle';

const newShops: RateLimit = { name: 'sign-up', most: 300, perSeconds: 3600 };

export const signInOptions = publicRoute({
  method: 'get',
  path: '/auth/options',
  summary: 'Tell whether this server takes new shops',
  handle: async ({ services }) => ({ signupOpen: services.config.signupOpen }),
});

export const signUp = publicRoute({
  method: 'post',
  path: '/auth/signup',
  summary: 'Create a shop and sign its owner in',
  body: signUpInput,
  async handle(call) {
    const { body, services, request } = call;
    if (!services.config.signupOpen)
      throw forbidden('This server is not taking new shops.');
    await services.rateLimits.spend(newShops, networkOf(request));
    const [shopId, passwordHash] = [
      randomUUID(),
      await hashPassword(body.password),
    ];
    const owner = await services.writer.change(
      onBehalfOf(shopId),
      change => foundShop(change, shopId, body),
      (sql, user) => storePassword(sql, user, passwordHash),
    );
    return withCookie(
      call,
      await startSession(services, owner, body.deviceName),
    );
  },
});

export const signIn = publicRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in',
  body: signInInput,
  async handle(call) {
    const { body, services, request } = call;
    const user = await judgeGuess(
      services,
      networkOf(request),
      body.email,
      async () => {
        const { rows } = await services.database.pool.query<
          User & { hash: string }
        >(
          `select ${columnsOf(User, 'u')}, p.hash
           from users u join passwords p on (p.shop_id, p.user_id) = (u.shop_id, u.id)
           where u.email = $1 and u.active`,
          [body.email],
        );
        return (await isPassword(body.password, rows[0]?.hash)) && rows[0];
      },
    );
    if (!user)
      throw new Refusal(
        401,
        'wrong_credentials',
        'That email and password do not match.',
      );
    return withCookie(
      call,
      await startSession(services, user, body.deviceName),
    );
  },
});

export const refresh = publicRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  body: refreshTokenBody,
  async handle(call) {
    return withCookie(
      call,
      await renewSession(
        call.services,
        presentedToken(call.request, call.body),
      ),
    );
  },
});

export const signOut = publicRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'Sign this device out',
  body: refreshTokenBody,
  async handle(call) {
    const session = await findSession(
      call.services,
      presentedToken(call.request, call.body),
    );
    if (session)
      await endSession(call.services, session.user.shopId, session.sessionId);
    clearCookie(call);
  },
});
