import type { Feature } from '../core';
import { Conversation, TextMessage } from './entities';
import {
  answerByText,
  conversationsLeaveWithTheirCustomer,
  editConversation,
  optOutNumber,
  resendText,
} from './rules';

export * from './entities';
export * from './rules';
export * from './wording';

export const textsFeature: Feature = {
  entities: [Conversation, TextMessage],
  rules: [answerByText, resendText, optOutNumber, editConversation],
  reactions: [conversationsLeaveWithTheirCustomer],
};
