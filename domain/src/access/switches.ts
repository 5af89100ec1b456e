import { can, seesPrices, type Actor } from './actor';
import {
  grantOf,
  permissions,
  permissionTable,
  type Permission,
  type Role,
} from './permissions';

export const roleHints: Record<Role, string> = {
  tech: 'Their own jobs. Never costs, takings or wages.',
  office:
    'Booking, customers, invoices and parts. No takings or wages unless you allow it.',
  owner: 'Everything, including wages, settings and people.',
};

export const permissionGroups = [
  'On the job',
  'Front desk',
  'Shop finances',
] as const;

/** How each switch is explained to an owner. */
export const permissionHelp: Record<
  Permission,
  { group: (typeof permissionGroups)[number]; hint: string }
> = {
  writeInvoices: {
    group: 'On the job',
    hint: 'Shows selling prices, but not what parts cost you.',
  },
  takePayments: {
    group: 'On the job',
    hint: 'Cash, checks and cards. Shows the invoice being paid.',
  },
  changePrices: {
    group: 'On the job',
    hint: 'Also covers tax exemptions and no-charge visits.',
  },
  voidInvoices: { group: 'On the job', hint: 'A reason is always kept.' },
  seeAllJobs: {
    group: 'Front desk',
    hint: 'The whole board and customer list, without the invoices.',
  },
  dispatch: {
    group: 'Front desk',
    hint: 'Move, assign and cancel anyone’s jobs.',
  },
  answerLeads: {
    group: 'Front desk',
    hint: 'Missed calls, and all texts with customers.',
  },
  seeAllInvoices: {
    group: 'Shop finances',
    hint: 'Shows every invoice with its payments.',
  },
  manageParts: {
    group: 'Shop finances',
    hint: 'Receive, return and price stock.',
  },
  refund: {
    group: 'Shop finances',
    hint: 'Give money back, in whole or in part.',
  },
  seeMoney: {
    group: 'Shop finances',
    hint: 'The shop’s takings, and files of its data.',
  },
  runPayroll: {
    group: 'Shop finances',
    hint: 'They can change anyone’s pay but their own.',
  },
  manageShop: { group: 'Shop finances', hint: 'For owners only.' },
};

function restsOn(permission: Permission, base: Permission): boolean {
  const { requires } = permissionTable[permission];
  return permission === base || (!!requires && restsOn(requires, base));
}

/** A person's permissions after one switch is flipped, with the others that must follow it. */
export function withSwitch(
  held: readonly Permission[],
  flipped: Permission,
  isOn: boolean,
): Permission[] {
  const follows = (permission: Permission) =>
    isOn ? restsOn(flipped, permission) : restsOn(permission, flipped);
  return permissions.filter(permission =>
    follows(permission) ? isOn : held.includes(permission),
  );
}

/** The switches that do not stand as they start for the person's role. */
export const unusualPermissions = (person: Actor) =>
  permissions.filter(
    permission =>
      can(person, permission) !== (grantOf(person.role, permission) === 'yes'),
  );

/** What does and does not reach a person's devices, in an owner's words. */
export function sightOf(person: Actor) {
  const sights: [string, boolean][] = [
    ['Own jobs and hours', true],
    ['Selling prices, and own jobs’ invoices', seesPrices(person)],
    ['Everyone’s jobs and customers', can(person, 'seeAllJobs')],
    ['Leads and customers’ texts', can(person, 'answerLeads')],
    [
      'All invoices, payments and warranty claims',
      can(person, 'seeAllInvoices'),
    ],
    ['What parts cost the shop', can(person, 'manageParts')],
    ['Takings, reports and exports', can(person, 'seeMoney')],
    ['Wages, commission and others’ hours', can(person, 'runPayroll')],
    ['Settings and the history of changes', can(person, 'manageShop')],
  ];
  const those = (wanted: boolean) =>
    sights.filter(([, isSeen]) => isSeen === wanted).map(([words]) => words);
  return { seen: those(true), hidden: those(false) };
}

export function seesLessThan(person: Actor, other: Actor): boolean {
  const { hidden } = sightOf(person);
  return sightOf(other).seen.some(sight => hidden.includes(sight));
}
