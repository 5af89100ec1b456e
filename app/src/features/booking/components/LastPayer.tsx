import { Job, lastPayerAt, type Address } from '@pilotlight/domain';
import { recordsOf, useOlderRecords, useRows } from '../../../services/sync';
import { Checkbox, Notice } from '../../../shared/components';

interface Props {
  address: Address;
  billToId: string | null;
  onChange: (billToId: string | null) => void;
}

/** Keeps a tenant from being billed because whoever took the call did not know of the landlord. */
export function LastPayer({ address, billToId, onChange }: Props) {
  useOlderRecords(recordsOf(Job, 'customerId', address.customerId));
  const payer = useRows(rows => lastPayerAt(rows, address), [address]);
  if (!payer) return null;
  return (
    <Notice
      icon="wallet-outline"
      message={`The last job here was billed to ${payer.name}.`}
    >
      <Checkbox
        label="Bill them again"
        value={billToId === payer.id}
        onChange={on => onChange(on ? payer.id : null)}
      />
    </Notice>
  );
}
