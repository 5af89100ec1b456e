import type { Customer } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { Card, IconButton, ListRow, Sheet } from '../../../shared/components';
import { EraseCustomerSheet } from '../../deletion';
import { useCustomerRemoval } from '../hooks/useRemoval';
import { CustomerPicker } from './CustomerPicker';
import { confirmMerge } from './confirmMerge';

export function CustomerActions({
  customer,
  onDeleted,
}: {
  customer: Customer;
  onDeleted: () => void;
}) {
  const { archive, remove } = useCustomerRemoval(customer);
  const [sheet, setSheet] = useState<'more' | 'merge' | 'erase' | null>(null);
  const close = () => setSheet(null);
  const mayErase = useCan('manageShop');

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setSheet('more')}
      />
      {sheet === 'more' && (
        <Sheet title="More actions" onClose={close}>
          <Card rows>
            <ListRow
              icon="git-merge-outline"
              title="Merge into another customer"
              onPress={() => setSheet('merge')}
            />
            {!customer.archived && (
              <ListRow
                icon="archive-outline"
                title="Archive customer"
                chevron={false}
                onPress={() => {
                  close();
                  return archive();
                }}
              />
            )}
            <ListRow
              icon="trash-outline"
              tone="danger"
              title="Delete customer"
              chevron={false}
              onPress={async () => {
                close();
                if (await remove()) onDeleted();
              }}
            />
            {mayErase && (
              <ListRow
                icon="eye-off-outline"
                tone="danger"
                title="Erase their details"
                subtitle="When a customer asks to be forgotten"
                onPress={() => setSheet('erase')}
              />
            )}
          </Card>
        </Sheet>
      )}
      {sheet === 'erase' && (
        <EraseCustomerSheet customer={customer} onClose={close} />
      )}
      {sheet === 'merge' && (
        <CustomerPicker
          existingOnly
          title="Which customer is kept?"
          exceptId={customer.id}
          onPick={kept => confirmMerge(customer, kept)}
          onClose={close}
        />
      )}
    </>
  );
}
