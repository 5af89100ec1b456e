import {
  detailsInSearch,
  formatCount,
  type Customer,
} from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import {
  Card,
  IconTile,
  ListRow,
  SearchBox,
  Stack,
  Text,
  type Action,
} from '../../../shared/components';
import { useCustomerSearch } from '../hooks/useDirectory';
import { CustomerRow } from './CustomerRow';

const mostShown = 8;

export const searchWords = {
  label: 'Search customers',
  placeholder: 'Name, phone, street or serial',
};

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
  onPick: (customer: Customer) => unknown;
  onAdd?: Action;
  /** A customer who is not offered. */
  exceptId?: string;
}

/** One box that finds a customer, and the way to add one who is not there. */
export function CustomerSearch({
  query,
  onQueryChange,
  onPick,
  onAdd,
  exceptId,
}: Props) {
  const { found, isAll } = useCustomerSearch(query);
  const mayAdd = useCan('dispatch') && !!onAdd;
  const typed = query.trim();
  const offered = found.filter(
    ({ id, archived }) => id !== exceptId && (typed || !archived),
  );
  const isDetail = Object.values(detailsInSearch(query)).some(Boolean);
  const unseen = offered.length - mostShown;

  return (
    <Stack>
      <SearchBox
        autoFocus
        {...searchWords}
        value={query}
        onChange={onQueryChange}
      />
      {(mayAdd || offered.length > 0) && (
        <Card rows>
          {mayAdd && (
            <ListRow
              title="New customer"
              subtitle={isDetail ? `Start with “${typed}”` : undefined}
              accessibilityLabel="New customer"
              leading={<IconTile round icon="person-add-outline" />}
              onPress={onAdd}
            />
          )}
          {offered.slice(0, mostShown).map(customer => (
            <CustomerRow
              key={customer.id}
              customer={customer}
              query={query}
              onPress={() => onPick(customer)}
            />
          ))}
        </Card>
      )}
      {offered.length === 0 && (
        <Text tone="muted" align="center">
          {typed
            ? 'No customer matches. Try part of their phone number.'
            : 'No customers to choose from yet.'}
        </Text>
      )}
      {unseen > 0 && (
        <Text variant="caption" tone="muted" align="center">
          Keep typing to search the{' '}
          {isAll ? `other ${formatCount(unseen)}` : 'rest'}.
        </Text>
      )}
    </Stack>
  );
}
