import type { Feature } from '../core';
import { bookingRestoresCustomer } from './booking';
import { DuplicateCheck, settleDuplicate } from './duplicateCheck';

export * from './booking';
export * from './duplicateCheck';
export * from './lastPayer';
export * from './recall';
export * from './requests';

export const bookingFeature: Feature = {
  entities: [DuplicateCheck],
  rules: [settleDuplicate],
  reactions: [bookingRestoresCustomer],
};
