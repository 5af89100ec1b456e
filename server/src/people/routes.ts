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
import { hashPassword, storePassword } from '../auth';
import { route } from '../http/route';

export const createUser = route({
  method: 'post',
  path: '/users',
  summary: 'Add a person to the shop',
  access: 'manageShop',
  body: newPersonInput.extend({ password: newPassword }),
  async handle({ caller, body, services }) {
    const passwordHash = await hashPassword(body.password);
    const user = await services.writer.change(
      caller,
      change => addPerson(change, body),
      (sql, added) => storePassword(sql, added, passwordHash),
    );
    return { user: declaredPart(User, user) };
  },
});

export const updateUser = route({
  method: 'patch',
  path: '/users/:id',
  summary: 'Change a person’s details, permissions or pay',
  access: 'manageShop',
  params: field.onlyId,
  body: newPersonInput.omit({ id: true }).partial(),
  async handle({ caller, params: { id }, body, services }) {
    const user = await services.writer.change(caller, change => {
      perform(change, editPerson, { ...body, id });
      perform(change, editWage, { ...body, id });
      return change.get(User, id);
    });
    return { user: declaredPart(User, user) };
  },
});
