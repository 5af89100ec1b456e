import * as z from 'zod';
import { Failure } from '../addons';
import { raiseAlert, removeAlerts } from '../alerts';
import { anyPassword } from '../auth';
import { field, invalid, type Change, type Rows } from '../core';
import { editPerson, User } from '../people';
import { shopOf } from '../shop';
import { plainCode } from '../words';

export const deleteAccountInput = z.object({ password: anyPassword });
export const deleteShopInput = z.object({
  shopName: field.name,
  password: anyPassword,
});

export interface DeletionTerms {
  /** Null when the server's operator, and not the server, makes the backups. */
  backupDays: number | null;
}

export const isLastOwner = (rows: Rows, userId: string) =>
  rows
    .all(User)
    .every(
      ({ id, active, role }) => id === userId || !active || role !== 'owner',
    );

/** The name stays, for the shop's pay and job records. */
export function deleteAccount(change: Change, id: string) {
  editPerson.apply(change, { id, active: false });
  const { name } = change.patch(User, id, { email: null });
  removeAlerts(change, 'userId', id);
  // A mail server's refusal can quote the address.
  for (const failure of change.all(Failure)) {
    if (failure.data.userId === id) change.remove(Failure, failure.id);
  }
  raiseAlert(change, {
    to: 'manageShop',
    topic: 'person',
    recordId: id,
    title: `${name} deleted their account`,
    body: 'Any open jobs of theirs need cover.',
  });
}

/** Case, accents and the kind of apostrophe that a phone types do not matter. */
export function demandShopName(rows: Rows, typed: string) {
  const spelling = (name: string) => plainCode(name) || name;
  if (spelling(typed) !== spelling(shopOf(rows).name))
    throw invalid('That is not the shop’s name.', 'shopName');
}
