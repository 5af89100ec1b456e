import {
  forgottenPasswordInput,
  invalid,
  invitationCodeInput,
  joinInput,
  resetPasswordInput,
  Shop,
} from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { asServer, asShop } from '../db/transaction';
import { networkOf, type RateLimit } from '../http/rateLimits';
import { publicRoute, type Call } from '../http/route';
import { holderOf, type Code } from './codes';
import { withCookie } from './cookie';
import { hashPassword, replacePassword } from './passwords';
import { mailResetCode } from './resetMail';
import { startSession } from './sessions';
import { judgeGuess } from './throttle';

type PublicCall<Body = unknown> = Call<null, Body, unknown, unknown>;

const resetsOfOneEmail: RateLimit = {
  name: 'reset-one',
  most: 5,
  perSeconds: 900,
};
const resetsOfAnyEmail: RateLimit = {
  name: 'reset-any',
  most: 100,
  perSeconds: 900,
};

const wrongCode = ({ purpose }: Code) =>
  invalid(
    `That code is wrong, used or expired. ${purpose === 'reset' ? 'Check it, or ask for a new one.' : 'Ask the shop’s owner for a new one.'}`,
    'code',
  );

async function checkCode({ services, request }: PublicCall, code: Code) {
  const holder = await judgeGuess(
    services,
    networkOf(request),
    `${code.purpose} ${code.email}`,
    () =>
      asServer(services.database, sql => holderOf(sql, services.secrets, code)),
  );
  if (!holder) throw wrongCode(code);
  return holder;
}

async function signInByCode(
  call: PublicCall<{ password: string; deviceName?: string }>,
  code: Code,
) {
  const { services, body } = call;
  await checkCode(call, code);
  const passwordHash = await hashPassword(body.password);
  const user = await asServer(services.database, async sql => {
    const holder = await holderOf(sql, services.secrets, code);
    if (!holder) throw wrongCode(code);
    await replacePassword(sql, holder, passwordHash);
    return holder;
  });
  services.wakeups.announce(user.shopId);
  return withCookie(call, await startSession(services, user, body.deviceName));
}

export const askForReset = publicRoute({
  method: 'post',
  path: '/auth/forgot',
  summary:
    'Mail a reset code, if the email has an account and its shop has a mail server',
  body: forgottenPasswordInput,
  async handle({ body: { email }, services, request }) {
    const { database, rateLimits, tasks } = services;
    await rateLimits.spend(resetsOfAnyEmail, networkOf(request));
    await rateLimits.spend(resetsOfOneEmail, `${networkOf(request)} ${email}`);
    // The email is looked up later, so neither the answer nor its timing can depend on it.
    await asServer(database, sql => tasks.queue(sql, mailResetCode, { email }));
  },
});

export const resetPassword = publicRoute({
  method: 'post',
  path: '/auth/reset',
  summary: 'Choose a new password with a reset code, and sign in',
  body: resetPasswordInput,
  handle: call =>
    signInByCode(call, {
      purpose: 'reset',
      code: call.body.code,
      email: call.body.email,
    }),
});

export const readInvitation = publicRoute({
  method: 'post',
  path: '/auth/invitation',
  summary: 'Tell whom an invitation is for',
  body: invitationCodeInput,
  async handle(call) {
    const { name, email, shopId } = await checkCode(call, {
      purpose: 'invitation',
      code: call.body.code,
    });
    const [shop] = await asShop(call.services.database, shopId, sql =>
      selectRows(sql, Shop),
    );
    return { name, email, shopName: shop?.name };
  },
});

export const acceptInvitation = publicRoute({
  method: 'post',
  path: '/auth/join',
  summary: 'Choose a password with an invitation, and sign in',
  body: joinInput,
  handle: call =>
    signInByCode(call, { purpose: 'invitation', code: call.body.code }),
});
