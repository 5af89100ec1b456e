import {
  addPerson,
  declaredPart,
  editPerson,
  editWage,
  field,
  newPassword,
  newPersonInput,
  perform,
  User,
} from '@pilotlight/domain';
import { hashPassword, replacePassword } from '../auth';
import type { Sql } from '../db/transaction';
import { route, type Caller } from '../http/route';
import { invite } from './invitations';

const personInput = newPersonInput.extend({ password: newPassword.optional() });

/** Hashes before the shop is locked, and gives the step that stores the result. */
async function passwordSetter(
  { sessionId }: Caller,
  password: string | undefined,
) {
  if (password === undefined) return undefined;
  const passwordHash = await hashPassword(password);
  return (sql: Sql, user: User) =>
    replacePassword(sql, user, passwordHash, sessionId);
}

export const createUser = route({
  method: 'post',
  path: '/users',
  summary:
    'Add a person to the shop. Without a password, they get an invitation',
  access: 'manageShop',
  body: personInput,
  async handle(call) {
    const { caller, body, services } = call;
    const user = await services.writer.change(
      caller,
      change => addPerson(change, body),
      await passwordSetter(caller, body.password),
    );
    const needsInvitation = !body.password && user.active;
    return {
      user: declaredPart(User, user),
      invitation: needsInvitation ? await invite(call, user.id) : undefined,
    };
  },
});

export const updateUser = route({
  method: 'patch',
  path: '/users/:id',
  summary:
    'Change a person’s details, permissions or pay. A new password signs their devices out',
  access: 'manageShop',
  params: field.onlyId,
  body: personInput.omit({ id: true }).partial(),
  async handle({ caller, params: { id }, body, services }) {
    const user = await services.writer.change(
      caller,
      change => {
        perform(change, editPerson, { ...body, id });
        perform(change, editWage, { ...body, id });
        return change.get(User, id);
      },
      await passwordSetter(caller, body.password),
    );
    if (body.password) services.wakeups.announce(caller.shopId);
    return { user: declaredPart(User, user) };
  },
});
