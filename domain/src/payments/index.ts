import type { Feature } from '../core';
import { applyPayment } from './applying';
import { Payment } from './payment';
import { Refund } from './refund';
import { recordRefund } from './refundRules';
import { recordPayment } from './rules';

export * from './applying';
export * from './cash';
export * from './payment';
export * from './refund';
export * from './refundRules';
export * from './rules';

export const paymentsFeature: Feature = {
  entities: [Payment, Refund],
  rules: [recordPayment, applyPayment, recordRefund],
};
