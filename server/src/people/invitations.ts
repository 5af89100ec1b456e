import {
  conflict,
  field,
  invitationMessage,
  notFound,
  Shop,
  User,
  type Invitation,
  type PendingInvitation,
} from '@pilotlight/domain';
import { cancelCodes, issueCode } from '../auth';
import { isoInstant, selectRows } from '../db/tables';
import { asShop } from '../db/transaction';
import { gatewaysOf, problemOf } from '../gateways';
import { originFor } from '../http/origin';
import { route, type Call, type Caller } from '../http/route';

/** Makes a person's one working invitation, and mails it if the shop can. */
export async function invite(
  { caller, services, request }: Call<Caller, unknown, unknown, unknown>,
  userId: string,
): Promise<Invitation> {
  const { config, database, secrets } = services;
  const { code, expiresAt, ...invitee } = await asShop(
    database,
    caller.shopId,
    async sql => {
      const [shop] = await selectRows(sql, Shop);
      const [user] = await selectRows(sql, User, 'where id = $1', [userId]);
      if (!shop || !user) throw notFound(User.noun);
      if (!user.active || !user.email)
        throw conflict(`${user.name} is deactivated.`);
      await cancelCodes(sql, user);
      const issued = await issueCode(sql, secrets, user, 'invitation');
      return {
        ...issued,
        name: user.name,
        email: user.email,
        shopName: shop.name,
      };
    },
  );

  const origin = originFor(config, request);
  const link = `${origin}/app/join?code=${code}`;
  const { mail } = await gatewaysOf(services, caller.shopId);
  const mailProblem = await mail
    ?.send({
      to: invitee.email,
      ...invitationMessage(invitee, { code, link: config.publicUrl && link }),
    })
    .catch(problemOf);
  return {
    code,
    link,
    expiresAt,
    isMailed: !!mail && !mailProblem,
    mailProblem: mailProblem ?? null,
  };
}

export const inviteAgain = route({
  method: 'post',
  path: '/users/:id/invitation',
  summary: 'Make a new invitation, and cancel the earlier one',
  access: 'manageShop',
  params: field.onlyId,
  handle: async call => ({ invitation: await invite(call, call.params.id) }),
});

export const listInvitations = route({
  method: 'get',
  path: '/invitations',
  summary: 'List the people who have not chosen a password yet',
  access: 'manageShop',
  async handle({ caller, services }) {
    const { rows } = await asShop(services.database, caller.shopId, sql =>
      sql.query<PendingInvitation>(
        `select u.id as "userId", ${isoInstant('max(c.expires_at)')} as "expiresAt"
         from users u
         left join sign_in_codes c on c.user_id = u.id and c.purpose = 'invitation' and c.expires_at > now()
         where u.active and not exists (select from passwords where user_id = u.id)
         group by u.id`,
      ),
    );
    return { invitations: rows };
  },
});
