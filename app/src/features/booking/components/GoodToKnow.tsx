import type { Customer } from '@pilotlight/domain';
import { Notice } from '../../../shared/components';
import { CustomerBalance } from '../../invoices';

/** What is worth bringing up while the customer is still on the line. */
export function GoodToKnow({ customer }: { customer: Customer }) {
  return (
    <>
      <CustomerBalance customerId={customer.id} />
      {!!customer.notes && (
        <Notice
          tone="neutral"
          icon="document-text-outline"
          message={customer.notes}
        />
      )}
    </>
  );
}
