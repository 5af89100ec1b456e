import type { Customer } from '@pilotlight/domain';
import { useMemo, useState } from 'react';
import { useCan } from '../../../services/session';
import {
  Button,
  Card,
  ListScreen,
  NewButton,
  SplitView,
  Text,
  useSplitSelection,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { ImportLink } from '../../imports';
import { CustomerDetail } from '../components/CustomerDetail';
import { CustomerRow } from '../components/CustomerRow';
import { searchWords } from '../components/CustomerSearch';
import { NewCustomerSheet } from '../components/NewCustomerSheet';
import { useCustomerSearch } from '../hooks/useDirectory';

export default function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>) {
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<'active' | 'archived'>('active');
  const [adding, setAdding] = useState(false);
  const { found, isAll } = useCustomerSearch(
    query,
    shelf === 'archived' || !query.trim(),
  );
  const shelves = useMemo(
    () => ({
      active: found.filter(({ archived }) => !archived),
      archived: found.filter(({ archived }) => archived),
    }),
    [found],
  );
  const { selectedId, open, close } = useSplitSelection(customerId =>
    navigation.navigate('Customer', { customerId }),
  );
  const add = useCan('dispatch')
    ? {
        label: 'Add a customer',
        icon: 'add' as const,
        onPress: () => setAdding(true),
      }
    : undefined;

  function show(customer: Customer) {
    setAdding(false);
    open(customer.id);
  }

  const list = (
    <ListScreen<Customer, typeof shelf>
      title="Customers"
      actions={add && <NewButton label="New customer" onPress={add.onPress} />}
      search={{ ...searchWords, value: query, onChange: setQuery }}
      filter={{
        label: 'Show',
        value: shelf,
        onChange: setShelf,
        options: [
          {
            value: 'active',
            label: 'Active',
            count: isAll ? shelves.active.length : undefined,
          },
          {
            value: 'archived',
            label: 'Archived',
            count: isAll ? shelves.archived.length : undefined,
          },
        ],
      }}
      items={shelves[shelf]}
      renderItem={customer => (
        <Card
          rows
          selected={customer.id === selectedId}
          onPress={() => show(customer)}
        >
          <CustomerRow customer={customer} query={query} />
        </Card>
      )}
      listFooter={
        <>
          {!isAll && (
            <Text variant="caption" tone="muted" align="center">
              More customers match. Keep typing to find them.
            </Text>
          )}
          {add && !!query.trim() && <Button variant="quiet" {...add} />}
        </>
      }
      empty={{
        icon: 'people-outline',
        title: 'No customers yet',
        message: 'Add the first one here, or while you book their job.',
        action: add,
        children: <ImportLink kind="customers" />,
      }}
    />
  );

  return (
    <>
      <SplitView
        list={list}
        detail={
          selectedId && (
            <CustomerDetail
              key={selectedId}
              customerId={selectedId}
              onDeleted={close}
            />
          )
        }
        placeholder={{
          icon: 'person-outline',
          title: 'Choose a customer',
          message: 'Their appliances and jobs show here.',
        }}
      />
      {adding && (
        <NewCustomerSheet
          query={query}
          onDone={show}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
