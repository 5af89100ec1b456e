import * as z from 'zod';
import { field, type Change } from '../core';
import { startTaxRates } from '../invoices';
import { addPerson, type User } from '../people';
import { newShopInput, openShop } from '../shop';
import { anyPassword, newPassword } from './passwords';

export const onDevice = { deviceName: field.label.optional() };

export const signInInput = z.object({
  email: field.email,
  password: anyPassword,
  ...onDevice,
});

export const signUpInput = z.object({
  name: field.name,
  email: field.email,
  password: newPassword,
  shop: newShopInput,
  ...onDevice,
});

export type SignInInput = z.input<typeof signInInput>;
export type SignUpInput = z.input<typeof signUpInput>;

export interface SignedIn {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export interface SignedInDevice {
  id: string;
  name: string;
  signedInAt: string;
  lastSyncAt: string;
  /** It is the device that asked. */
  isCurrent: boolean;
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
