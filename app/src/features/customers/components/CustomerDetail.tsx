import {
  Customer,
  formatDate,
  Job,
  localDay,
  survivingCustomerId,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import {
  recordsOf,
  useOlderRecords,
  useRows,
  useShop,
} from '../../../services/sync';
import {
  Button,
  Columns,
  IconButton,
  Notice,
  Screen,
  Stack,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { HistoryLink } from '../../history';
import { CustomerBalance, CustomerDocuments } from '../../invoices';
import { SyncBadge } from '../../sync';
import { useCustomerRemoval } from '../hooks/useRemoval';
import { Addresses } from './Addresses';
import { Appliances } from './Appliances';
import { ContactCard } from './ContactCard';
import { CustomerActions } from './CustomerActions';
import { CustomerJobs } from './CustomerJobs';
import { EditCustomerSheet } from './EditCustomerSheet';
import { Missing } from './Missing';
import { SameCustomerNotice } from './SameCustomerNotice';

export function CustomerDetail({
  customerId,
  onDeleted,
}: {
  customerId: string;
  onDeleted: () => void;
}) {
  const customer = useRows(
    rows => rows.find(Customer, survivingCustomerId(rows, customerId)),
    [customerId],
  );
  return customer ? (
    <Detail customer={customer} onDeleted={onDeleted} />
  ) : (
    <Missing title="Customer" />
  );
}

function Detail({
  customer,
  onDeleted,
}: {
  customer: Customer;
  onDeleted: () => void;
}) {
  const { id: customerId, name, createdAt, archived, erased } = customer;
  const navigation = useAppNavigation();
  const { timezone } = useShop();
  const mayEdit = useCan('dispatch') && !erased;
  const [editing, setEditing] = useState(false);
  const older = useOlderRecords(recordsOf(Job, 'customerId', customerId));
  const { restore } = useCustomerRemoval(customer);
  const since = `Customer since ${formatDate(localDay(createdAt, timezone), 'MMM YYYY')}`;
  const edit = mayEdit ? () => setEditing(true) : undefined;

  return (
    <Screen
      title={name}
      subtitle={customer.taxExempt ? `Tax-exempt · ${since}` : since}
      width="wide"
      actions={
        edit && (
          <>
            <IconButton
              icon="create-outline"
              label="Edit customer"
              onPress={edit}
            />
            <CustomerActions customer={customer} onDeleted={onDeleted} />
          </>
        )
      }
      footer={
        mayEdit && (
          <Button
            icon="add"
            label="Book a job"
            accessibilityLabel={`Book a job for ${name}`}
            onPress={() => navigation.navigate('BookJob', { customerId })}
          />
        )
      }
    >
      <SyncBadge entity={Customer} id={customerId} />
      {erased && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message="This customer’s details were erased. Only dates and amounts are kept."
        />
      )}
      {archived && !erased && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title="Archived"
          message="Their history is kept."
          action={mayEdit ? { label: 'Restore', onPress: restore } : undefined}
        />
      )}
      <Columns minWidth={360} gap="xl">
        <Stack gap="lg">
          <SameCustomerNotice customerId={customerId} />
          <CustomerBalance customerId={customerId} />
          <ContactCard customer={customer} onEdit={edit} />
          <Appliances customerId={customerId} mayEdit={mayEdit} />
          <Addresses customerId={customerId} mayEdit={mayEdit} />
        </Stack>
        <Stack gap="lg">
          <CustomerJobs customerId={customerId} older={older} />
          <CustomerDocuments customerId={customerId} />
          <HistoryLink recordId={customerId} />
        </Stack>
      </Columns>
      {editing && (
        <EditCustomerSheet
          customer={customer}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
