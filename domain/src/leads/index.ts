import type { Feature } from '../core';
import { Lead } from './lead';
import {
  addLead,
  editLead,
  leadsKeepTheirTexts,
  leadsLeaveWithTheirCustomer,
} from './rules';

export * from './answering';
export * from './lead';
export * from './phoneEvent';
export { missedCallReply, usualClosedMessage } from './replies';
export * from './rules';

export const leadsFeature: Feature = {
  entities: [Lead],
  rules: [addLead, editLead],
  reactions: [leadsKeepTheirTexts, leadsLeaveWithTheirCustomer],
};
