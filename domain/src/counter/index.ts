import type { Feature } from '../core';
import { deliveriesWaitForGoods, voidsCancelDeliveries } from './delivery';
import { recordSale } from './rules';
import { Sale } from './sale';

export * from './rules';
export * from './sale';

export const counterFeature: Feature = {
  entities: [Sale],
  rules: [recordSale],
  reactions: [deliveriesWaitForGoods, voidsCancelDeliveries],
};
