import {
  countOf,
  Document,
  erasedName,
  formatMoney,
  isFinished,
  Job,
  owedCents,
  type Customer,
  type Rows,
} from '@pilotlight/domain';
import { useQueryClient } from '@tanstack/react-query';
import { deletionApi } from '../../../services/api/deletion.api';
import {
  flushOutbox,
  syncNow,
  useOnline,
  useRows,
} from '../../../services/sync';
import { Button, Notice, notify, Sheet } from '../../../shared/components';
import { Consequences, copiesElsewhere } from './Consequences';
import { Finality } from './Finality';

function unfinishedBusiness(rows: Rows, customerId: string): string {
  const open = rows
    .where(Job, 'customerId', customerId)
    .filter(job => !isFinished(job)).length;
  const owed = owedCents(rows.where(Document, 'customerId', customerId));
  return [
    open > 0 && `have ${countOf(open, 'open job')}`,
    owed > 0 && `owe ${formatMoney(owed)}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

export function EraseCustomerSheet({
  customer: { id, name },
  onClose,
}: {
  customer: Pick<Customer, 'id' | 'name'>;
  onClose: () => void;
}) {
  const online = useOnline();
  const queries = useQueryClient();
  const unfinished = useRows(rows => unfinishedBusiness(rows, id), [id]);

  async function erase() {
    await flushOutbox();
    await deletionApi.eraseCustomer(id);
    syncNow();
    // Older jobs and history are fetched on demand, so sync does not renew them.
    void queries.resetQueries();
    onClose();
    notify('The customer’s details are erased.');
  }

  return (
    <Sheet
      tall
      title={`Erase ${name}?`}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Erase for good"
          disabled={!online}
          onPress={erase}
        />
      }
    >
      {!!unfinished && (
        <Notice
          tone="danger"
          message={`They still ${unfinished}. You will have no way to reach them.`}
        />
      )}
      <Finality />
      <Consequences
        of={{
          'What is erased':
            'Their name, numbers, email, addresses, serial numbers, photos, texts, leads, payment links and history, and all that was typed on their jobs and invoices.',
          'What stays': `The dates and amounts of their jobs, invoices and payments, under “${erasedName}”.`,
          'What is not removed': copiesElsewhere,
        }}
      />
    </Sheet>
  );
}
