import type { Customer } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { Card, confirm, ListRow, Section } from '../../../shared/components';
import { EraseCustomerSheet } from '../../deletion';
import { useCustomerRemoval } from '../hooks/useRemoval';
import { CustomerPicker } from './CustomerPicker';
import { mergeInto } from './SameCustomerNotice';

export function CustomerActions({
  customer,
  onDeleted,
}: {
  customer: Customer;
  onDeleted: () => void;
}) {
  const { archive, remove } = useCustomerRemoval(customer);
  const [merging, setMerging] = useState(false);
  const [erasing, setErasing] = useState(false);
  const mayErase = useCan('manageShop');

  async function merge(kept: Customer) {
    const sure = await confirm({
      title: `Merge into ${kept.name}?`,
      message: `${customer.name}’s numbers, addresses, appliances, jobs and invoices move over. This cannot be undone.`,
      confirmLabel: 'Merge',
      icon: 'git-merge-outline',
    });
    if (sure) await mergeInto(customer, kept);
  }

  return (
    <Section title="Manage">
      <Card rows>
        <ListRow
          icon="git-merge-outline"
          tone="neutral"
          title="Merge into another customer"
          onPress={() => setMerging(true)}
        />
        {!customer.archived && (
          <ListRow
            icon="archive-outline"
            tone="neutral"
            title="Archive customer"
            chevron={false}
            onPress={archive}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete customer"
          chevron={false}
          onPress={async () => (await remove()) && onDeleted()}
        />
        {mayErase && (
          <ListRow
            icon="eye-off-outline"
            tone="danger"
            title="Erase their details"
            subtitle="When a customer asks to be forgotten"
            onPress={() => setErasing(true)}
          />
        )}
      </Card>
      {erasing && (
        <EraseCustomerSheet
          customer={customer}
          onClose={() => setErasing(false)}
        />
      )}
      {merging && (
        <CustomerPicker
          existingOnly
          title="Which customer is kept?"
          exceptId={customer.id}
          onPick={merge}
          onClose={() => setMerging(false)}
        />
      )}
    </Section>
  );
}
