import type {
  CardResult,
  ChargeRequest,
  ChargeTerms,
  RefundRequest,
} from '@pilotlight/domain';
import { api } from '.';

export const cardsApi = {
  form: (amountCents: number) =>
    api.post<{ url: string }>('/payments/card/form', { amountCents }),
  charge: (request: ChargeRequest) =>
    api.post<CardResult>('/payments/card', request),
  check: (terms: ChargeTerms) =>
    api.post<CardResult>('/payments/card/check', terms),
  refund: (request: RefundRequest) =>
    api.post<CardResult>('/refunds/card', request),
};
