import type { Feature } from '../core';
import { creditedServiceCallsStayBilled } from './diagnosticCredit';
import { Document } from './document';
import { editDocument, startDocument } from './documentRules';
import { LineItem } from './lineItem';
import { addLine, deleteLine, editLine } from './lineRules';
import { DocumentCounter } from './numbering';
import { addPriceItem, editPriceItem, PriceItem } from './priceList';
import {
  documentsAreKept,
  finishedWorkFallsDue,
  jobsKnowTheirBilling,
} from './reactions';
import { creditsNeedReview, resolveReview, Review } from './review';
import { editTaxRate, replaceTaxRate, TaxRate } from './taxRates';

export * from './access';
export * from './categories';
export { diagnosticCreditFor } from './diagnosticCredit';
export { totalWithDiscount } from './discounts';
export * from './document';
export * from './documentRules';
export { insertDraft } from './drafts';
export * from './estimates';
export * from './lineItem';
export * from './lineRules';
export * from './lookups';
export { portionsOf, spread } from './portions';
export * from './priceList';
export * from './reductions';
export * from './review';
export * from './search';
export * from './standing';
export * from './taxRates';
export * from './totals';

export const invoicesFeature: Feature = {
  entities: [TaxRate, PriceItem, Document, LineItem, DocumentCounter, Review],
  rules: [
    editTaxRate,
    replaceTaxRate,
    addPriceItem,
    editPriceItem,
    startDocument,
    editDocument,
    addLine,
    editLine,
    deleteLine,
    resolveReview,
  ],
  reactions: [
    documentsAreKept,
    jobsKnowTheirBilling,
    finishedWorkFallsDue,
    creditsNeedReview,
    ...creditedServiceCallsStayBilled,
  ],
};
