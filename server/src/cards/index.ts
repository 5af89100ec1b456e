import type { ServerFeature } from '../feature';
import { settleAttempt } from './attempts';
import { cardScript } from './cardScript';
import { payFromLink, showCardPage } from './publicRoutes';
import { cardForm, chargeCard, checkCharge, refundCard } from './routes';

export const cardsFeature: ServerFeature = {
  routes: [
    cardForm,
    chargeCard,
    checkCharge,
    refundCard,
    cardScript,
    showCardPage,
    payFromLink,
  ],
  tasks: [settleAttempt],
};
