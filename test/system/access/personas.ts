import {
  defaultPermissions,
  grantOf,
  permissions,
  withSwitch,
  type Actor,
  type Role,
} from '@pilotlight/domain';
import { succeeded, type Account } from '../../support/account';

export interface Persona extends Actor {
  title: string;
}

const persona = (role: Role, how: string, held): Persona => ({
  id: null,
  role,
  permissions: held,
  title: `${role} ${how}`,
});

export const withEverything = (role: Role) =>
  persona(
    role,
    'with every switch on',
    permissions.filter(one => grantOf(role, one) !== 'never'),
  );

export const withNothing = (role: Role) =>
  persona(role, 'with every switch off', []);

export const asHired = (role: Role) =>
  persona(role, 'as hired', defaultPermissions(role));

export const without = (role: Role, permission) =>
  persona(
    role,
    `without ${permission}`,
    withSwitch(withEverything(role).permissions, permission, false),
  );

/** Each role as hired, at both extremes, and with each switch as the only one on and the only one off. */
export const personas: Persona[] = [
  asHired('owner'),
  ...(['office', 'tech'] as const).flatMap(role => [
    asHired(role),
    withEverything(role),
    withNothing(role),
    ...withEverything(role).permissions.flatMap(permission => [
      persona(
        role,
        `with only ${permission}`,
        withSwitch([], permission, true),
      ),
      without(role, permission),
    ]),
  ]),
];

export async function become(
  account: Account,
  { role, permissions: held }: Actor,
  owner: Account,
) {
  succeeded(
    await owner.patch(`/users/${account.id}`, { role, permissions: held }),
  );
  await account.refresh();
}

/** Fails with what to do about it, and each fault on a line of its own. */
export function expectNone(faults: string[], advice: string) {
  expect(faults.length > 0 ? [advice, ...new Set(faults)] : []).toEqual([]);
}
