import type { Customer } from '@pilotlight/domain';
import { useState } from 'react';
import { Sheet } from '../../../shared/components';
import { CustomerSearch } from './CustomerSearch';
import { NewCustomerSheet } from './NewCustomerSheet';

interface Props {
  title?: string;
  /** May be async. The sheet closes once it has succeeded. */
  onPick: (customer: Customer) => unknown;
  onClose: () => void;
  /** A customer who is not offered, such as the job's own when choosing who else pays. */
  exceptId?: string;
  existingOnly?: boolean;
}

/** A sheet that finds a customer, or adds one on the spot. */
export function CustomerPicker({
  title = 'Choose a customer',
  onPick,
  onClose,
  exceptId,
  existingOnly,
}: Props) {
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);

  async function pick(customer: Customer) {
    setAdding(false);
    await onPick(customer);
    onClose();
  }

  if (adding)
    return (
      <NewCustomerSheet
        query={query}
        onDone={pick}
        onClose={() => setAdding(false)}
      />
    );
  return (
    <Sheet tall title={title} onClose={onClose}>
      <CustomerSearch
        query={query}
        onQueryChange={setQuery}
        exceptId={exceptId}
        onPick={pick}
        onAdd={existingOnly ? undefined : () => setAdding(true)}
      />
    </Sheet>
  );
}
