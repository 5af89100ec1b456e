import { Document, newestFirst } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';

/** Whole only for the office: a technician's device holds just some of a customer's invoices. */
export const useDocumentsOf = (customerId: string) =>
  useRows(
    rows => newestFirst(rows.where(Document, 'customerId', customerId)),
    [customerId],
  );
