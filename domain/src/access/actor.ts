import { permissions, type Permission, type Role } from './permissions';

/** Whoever a rule acts for. The id is null when that is the shop itself. */
export interface Actor {
  id: string | null;
  role: Role;
  permissions: readonly Permission[];
}

export interface Person extends Actor {
  id: string;
}

/** Acts for customers and outside services, once their route has checked them. */
export const theShop: Actor = { id: null, role: 'owner', permissions };

export function can(actor: Actor, permission: Permission): boolean {
  return actor.permissions.includes(permission);
}

/** Whether selling prices, and the invoices of their own jobs, may reach this person. */
export function seesPrices(actor: Actor): boolean {
  return (
    can(actor, 'writeInvoices') ||
    can(actor, 'takePayments') ||
    can(actor, 'seeAllInvoices')
  );
}
