import type { DeletionTerms } from '@pilotlight/domain';
import { api } from '.';

/** Ten years of records can take longer than an everyday call is given. */
const patiently = { timeout: 5 * 60_000 };

export const deletionApi = {
  terms: () => api.get<DeletionTerms>('/deletion-terms'),
  deleteAccount: (proof: { password: string }) =>
    api.post('/account/delete', proof),
  eraseCustomer: (id: string) =>
    api.post(`/customers/${id}/erase`, {}, patiently),
  deleteShop: (proof: { password: string; shopName: string }) =>
    api.post('/shop/delete', proof, patiently),
};
