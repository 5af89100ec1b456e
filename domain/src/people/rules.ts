import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import {
  defaultPermissions,
  permissionProblem,
  permissions,
  type Actor,
  type Permission,
  type Role,
} from '../access';
import {
  conflict,
  defineRule,
  demand,
  field,
  forbidden,
  invalid,
  type Change,
} from '../core';
import { shopDay, shopOf } from '../shop';
import { User, userFields } from './user';
import { Wage, wageFields, withPay } from './wage';

export const usualCapacity = 4;

function grantedPermissions(
  role: Role,
  wanted: readonly Permission[] | undefined,
): Permission[] {
  if (role === 'owner' || !wanted) return defaultPermissions(role);
  const problem = permissionProblem(role, wanted);
  if (problem) throw invalid(problem, 'permissions');
  return permissions.filter(permission => wanted.includes(permission));
}

export const newPersonInput = z
  .object({ id: field.id, ...userFields, ...wageFields })
  .partial()
  .required({ name: true, email: true });

export function addPerson(
  change: Change,
  input: z.infer<typeof newPersonInput>,
): User {
  demand(change.actor, 'manageShop');
  const { id = change.idFor('person'), role = 'tech' } = input;
  const capacity = role === 'tech' ? usualCapacity : 0;
  change.insert(Wage, {
    id,
    payType: input.payType ?? 'hourly',
    hourlyRateCents: input.hourlyRateCents ?? 0,
    salaryCents: input.salaryCents ?? 0,
    overtimeExempt: input.overtimeExempt ?? false,
    earnsCommission: input.earnsCommission ?? false,
    payStartsOn: input.payStartsOn ?? null,
    earlierPay: [],
  });
  return change.insert(User, {
    id,
    shopId: shopOf(change).id,
    name: input.name,
    email: input.email,
    role,
    permissions: grantedPermissions(role, input.permissions),
    capacityAM: input.capacityAM ?? capacity,
    capacityPM: input.capacityPM ?? capacity,
    active: input.active ?? true,
    deactivatedOn: null,
    accessVersion: 1,
    revokedAt: {},
  });
}

const isActiveOwner = (user: User) => user.active && user.role === 'owner';

const accessOf = (user: User) => [
  user.role,
  user.permissions,
  user.active,
  user.email,
];

export const editPerson = defineRule({
  entity: User,
  op: 'update',
  needs: 'manageShop',
  input: field.changesTo(userFields),
  describe: ({ id }, rows) =>
    `Changed ${rows.find(User, id)?.name ?? 'a person'}`,
  apply(change, { id, ...values }) {
    const before = change.get(User, id);
    const role = values.role ?? before.role;
    const kept = role === before.role ? before.permissions : undefined;
    const granted = grantedPermissions(role, values.permissions ?? kept);
    const after = change.patch(User, id, { ...values, permissions: granted });

    if (isActiveOwner(before) && !change.all(User).some(isActiveOwner)) {
      throw conflict(
        'A shop needs an owner. Make someone else an owner first.',
      );
    }
    if (isEqual(accessOf(before), accessOf(after))) return;
    const revokedAt = { ...before.revokedAt };
    for (const permission of before.permissions) {
      if (!granted.includes(permission)) revokedAt[permission] = change.at;
    }
    change.patch(User, id, {
      accessVersion: before.accessVersion + 1,
      revokedAt,
      ...(after.active !== before.active && {
        deactivatedOn: after.active ? null : shopDay(change, change.at),
      }),
    });
  },
});

export const mayChangeWageOf = (actor: Actor, userId: string) =>
  actor.role === 'owner' || userId !== actor.id;

export const editWage = defineRule({
  entity: Wage,
  op: 'update',
  needs: 'runPayroll',
  input: field.changesTo(wageFields),
  apply(change, { id, ...values }) {
    if (!mayChangeWageOf(change.actor, id)) {
      throw forbidden('Only an owner can change your own pay.');
    }
    change.patch(Wage, id, withPay(change.get(Wage, id), values));
  },
});
