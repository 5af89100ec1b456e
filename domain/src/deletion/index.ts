import type { Feature } from '../core';
import { keepErased } from './censor';
import { ErasedNumber } from './erasedNumber';

export * from './account';
export * from './customer';
export { erasedName, erasedWhole, isCustomersRecord } from './details';
export { erasedNumberDays } from './erasedNumber';
export * from './queuedWork';

export const deletionFeature: Feature = {
  entities: [ErasedNumber],
  censor: keepErased,
};
