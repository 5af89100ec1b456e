import type { Feature } from '../core';
import { Alert, alertsLeaveWithTheirCustomer, readAlert } from './alert';

export * from './alert';

export const alertsFeature: Feature = {
  entities: [Alert],
  rules: [readAlert],
  reactions: [alertsLeaveWithTheirCustomer],
};
