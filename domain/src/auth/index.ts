import * as z from 'zod';
import { field, type Change } from '../core';
import { startTaxRates } from '../invoices';
import { addPerson, type User } from '../people';
import { newShopInput, openShop } from '../shop';

const anyPassword = z
  .string()
  .min(1, 'Required.')
  .max(200, 'Use at most 200 characters.');
export const newPassword = anyPassword.min(8, 'Use at least 8 characters.');

const deviceName = field.label.optional();

export const signInInput = z.object({
  email: field.email,
  password: anyPassword,
  deviceName,
});

export const signUpInput = z.object({
  name: field.name,
  email: field.email,
  password: newPassword,
  shop: newShopInput,
  deviceName,
});

export type SignInInput = z.input<typeof signInInput>;
export type SignUpInput = z.input<typeof signUpInput>;

export interface SignedIn {
  accessToken: string;
  refreshToken: string;
  user: User;
}

/** Makes a new shop, and returns its owner. */
export function foundShop(
  change: Change,
  shopId: string,
  { name, email, shop }: Omit<z.infer<typeof signUpInput>, 'password'>,
): User {
  openShop(change, shopId, shop);
  startTaxRates(change, shop.defaultTaxPct);
  return addPerson(change, { name, email, role: 'owner' });
}
