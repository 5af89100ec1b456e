import { Alert } from '../alerts';
import type { Feature } from '../core';
import { Conversation } from '../texts';
import { bookingRestoresCustomer } from './booking';
import {
  DuplicateCheck,
  followsMerges,
  settleDuplicate,
} from './duplicateCheck';

export * from './booking';
export * from './duplicateCheck';
export * from './recall';
export * from './requests';

export const bookingFeature: Feature = {
  entities: [DuplicateCheck],
  rules: [settleDuplicate],
  reactions: [
    bookingRestoresCustomer,
    followsMerges(Alert),
    followsMerges(Conversation),
  ],
};
