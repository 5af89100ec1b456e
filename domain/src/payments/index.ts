import type { Feature } from '../core';
import { Payment } from './payment';
import { Refund } from './refund';
import { recordPayment } from './rules';

export * from './payment';
export * from './refund';
export * from './rules';

export const paymentsFeature: Feature = {
  entities: [Payment, Refund],
  rules: [recordPayment],
};
