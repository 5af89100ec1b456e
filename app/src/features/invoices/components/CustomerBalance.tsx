import {
  creditCents,
  formatMoney,
  isOverdue,
  owedCents,
} from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import { useToday } from '../../../services/sync';
import { Notice } from '../../../shared/components';
import { useDocumentsOf } from '../hooks/useDocumentsOf';

/** What a customer owes, or has in credit. Draws nothing when they are square. */
export function CustomerBalance({ customerId }: { customerId: string }) {
  const documents = useDocumentsOf(customerId);
  const today = useToday();
  if (!useCan('seeAllInvoices')) return null;

  const [owed, credit] = [owedCents(documents), creditCents(documents)];
  const overdue = owedCents(
    documents.filter(document => isOverdue(document, today)),
  );
  const overduePart = overdue === owed ? 'All of it' : formatMoney(overdue);
  return (
    <>
      {owed > 0 && (
        <Notice
          tone={overdue > 0 ? 'warning' : 'brand'}
          icon="wallet-outline"
          title={`Owes ${formatMoney(owed)}`}
          message={overdue > 0 ? `${overduePart} is overdue.` : undefined}
        />
      )}
      {credit > 0 && (
        <Notice
          tone="info"
          icon="wallet-outline"
          title={`Has ${formatMoney(credit)} in credit`}
        />
      )}
    </>
  );
}
