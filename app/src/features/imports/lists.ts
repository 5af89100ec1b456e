import {
  Customer,
  customerVocabulary,
  formatCount,
  nounFor,
  Part,
  partVocabulary,
  type Entity,
  type ImportKind,
  type Vocabulary,
} from '@pilotlight/domain';

interface List {
  /** Also the name of its screen. */
  title: 'Customers' | 'Parts';
  entity: Entity;
  vocabulary: Vocabulary;
  advice: string;
}

export const lists: Record<ImportKind, List> = {
  customers: {
    title: 'Customers',
    entity: Customer,
    vocabulary: customerVocabulary,
    advice:
      'Choose a CSV or Excel file with names, phones and addresses: your old software’s export, or a sheet of your own.',
  },
  parts: {
    title: 'Parts',
    entity: Part,
    vocabulary: partVocabulary,
    advice:
      'Choose a CSV or Excel file with part numbers. It can also have names, prices, costs and what is on hand.',
  },
};

/** `1,200 customers` */
export const counted = (count: number, noun: string) =>
  `${formatCount(count)} ${nounFor(count, noun)}`;
