import { msPerDay, type SignedIn } from '@pilotlight/domain';
import type { CookieOptions, Request, Response } from 'express';
import * as z from 'zod';
import type { Services } from '../services';
import { idleDays } from './sessions';

const name = 'pilotlight_refresh';

interface Exchange {
  request: Request;
  response: Response;
  services: Services;
}

function optionsFor({ request, services }: Exchange): CookieOptions {
  const secure =
    request.secure || services.config.publicUrl === `https://${request.host}`;
  return { httpOnly: true, sameSite: 'strict', secure, path: '/auth' };
}

/** A phone sends its token in the body. A browser has only the cookie. */
export const refreshTokenBody = z.object({
  refreshToken: z.string().max(200).nullish(),
});

export function presentedToken(
  request: Request,
  body: z.infer<typeof refreshTokenBody>,
): string {
  const token: unknown = body.refreshToken ?? request.cookies[name];
  return typeof token === 'string' ? token : '';
}

export function withCookie(exchange: Exchange, session: SignedIn): SignedIn {
  exchange.response.cookie(name, session.refreshToken, {
    ...optionsFor(exchange),
    maxAge: idleDays * msPerDay,
  });
  return session;
}

export function clearCookie(exchange: Exchange) {
  exchange.response.clearCookie(name, optionsFor(exchange));
}
