import {
  can,
  changePasswordInput,
  demand,
  field,
  invalid,
  notFound,
  type SignedInDevice,
} from '@pilotlight/domain';
import { isoInstant } from '../db/tables';
import { asShop } from '../db/transaction';
import { route, type Caller } from '../http/route';
import type { Services } from '../services';
import { hashPassword, isPassword, replacePassword } from './passwords';
import { idleDays } from './sessions';
import { judgeGuess } from './throttle';

/** For a step that asks for the password again. A wrong one is a 400, since a 401 means an expired token. */
export async function confirmPassword(
  services: Services,
  { id, shopId, sessionId }: Caller,
  password: string,
  fieldName = 'password',
) {
  const { rows } = await services.database.pool.query<{ hash: string }>(
    'select hash from passwords where shop_id = $1 and user_id = $2',
    [shopId, id],
  );
  if (
    !(await judgeGuess(services, sessionId, id, () =>
      isPassword(password, rows[0]?.hash),
    ))
  )
    throw invalid('That is not your current password.', fieldName);
}

export const changePassword = route({
  method: 'post',
  path: '/auth/password',
  summary: 'Change your password, and sign out your other devices',
  access: 'signedIn',
  body: changePasswordInput,
  async handle({ caller, body, services }) {
    await confirmPassword(
      services,
      caller,
      body.currentPassword,
      'currentPassword',
    );
    const passwordHash = await hashPassword(body.password);
    await asShop(services.database, caller.shopId, sql =>
      replacePassword(sql, caller, passwordHash, caller.sessionId),
    );
    services.wakeups.announce(caller.shopId);
  },
});

export const listDevices = route({
  method: 'get',
  path: '/users/:id/devices',
  summary: 'List your signed-in devices or, as an owner, anyone’s',
  access: 'signedIn',
  params: field.onlyId,
  async handle({ caller, params, services }) {
    if (params.id !== caller.id) demand(caller, 'manageShop');
    const { rows } = await asShop(services.database, caller.shopId, sql =>
      sql.query<SignedInDevice>(
        `select id, device_name as name, id = $2 as "isCurrent",
           ${isoInstant('created_at')} as "signedInAt", ${isoInstant('last_seen_at')} as "lastSyncAt"
         from sessions where user_id = $1 and last_seen_at > now() - make_interval(days => $3)
         order by "isCurrent" desc, last_seen_at desc`,
        [params.id, caller.sessionId, idleDays],
      ),
    );
    return { devices: rows };
  },
});

export const signOutDevice = route({
  method: 'delete',
  path: '/devices/:id',
  summary: 'Sign out one of your devices or, as an owner, anyone’s',
  access: 'signedIn',
  params: field.onlyId,
  async handle({ caller, params, services }) {
    const { rowCount } = await asShop(services.database, caller.shopId, sql =>
      sql.query('delete from sessions where id = $1 and (user_id = $2 or $3)', [
        params.id,
        caller.id,
        can(caller, 'manageShop'),
      ]),
    );
    if (!rowCount) throw notFound('device');
    services.wakeups.announce(caller.shopId);
  },
});
