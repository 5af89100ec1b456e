import type { Feature } from '../core';
import { Document } from './document';
import {
  documentsAreKept,
  editDocument,
  jobsKnowTheirBilling,
  startDocument,
} from './documentRules';
import { LineItem } from './lineItem';
import { addLine, deleteLine, editLine } from './lineRules';
import { DocumentCounter } from './numbering';
import { resolveReview, Review } from './review';
import { editTaxRate, replaceTaxRate, TaxRate } from './taxRates';

export * from './access';
export * from './categories';
export * from './document';
export * from './documentRules';
export * from './estimates';
export * from './lineItem';
export * from './lineRules';
export * from './review';
export * from './standing';
export * from './taxRates';
export * from './totals';

export const invoicesFeature: Feature = {
  entities: [TaxRate, Document, LineItem, DocumentCounter, Review],
  rules: [
    editTaxRate,
    replaceTaxRate,
    startDocument,
    editDocument,
    addLine,
    editLine,
    deleteLine,
    resolveReview,
  ],
  reactions: [documentsAreKept, jobsKnowTheirBilling],
};
