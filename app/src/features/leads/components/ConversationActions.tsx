import { Customer, type Conversation } from '@pilotlight/domain';
import { useState } from 'react';
import { useRow } from '../../../services/sync';
import { Card, IconButton, ListRow, Sheet } from '../../../shared/components';
import {
  useAppNavigation,
  useCanOpen,
  useRecordOpener,
} from '../../../shared/navigation';
import { OptOutSheet } from './OptOutSheet';

export function ConversationActions({
  conversation: { phone, customerId, optedOutBy },
}: {
  conversation: Conversation;
}) {
  const navigation = useAppNavigation();
  const mayBook = useCanOpen()('BookJob');
  const openerOf = useRecordOpener();
  const customer = useRow(Customer, customerId);
  const openCustomer = customer && openerOf(Customer, customer.id);
  const [sheet, setSheet] = useState<'more' | 'optOut' | null>(null);
  const close = () => setSheet(null);
  if (!mayBook && !openCustomer && optedOutBy) return null;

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
            {mayBook && (
              <ListRow
                icon="calendar-outline"
                title="Book a job"
                onPress={() => {
                  close();
                  navigation.navigate(
                    'BookJob',
                    customer && { customerId: customer.id },
                  );
                }}
              />
            )}
            {openCustomer && (
              <ListRow
                icon="person-outline"
                title="Open customer"
                onPress={() => {
                  close();
                  openCustomer();
                }}
              />
            )}
            {!optedOutBy && (
              <ListRow
                icon="ban-outline"
                tone="danger"
                title="Stop texts to this number"
                onPress={() => setSheet('optOut')}
              />
            )}
          </Card>
        </Sheet>
      )}
      {sheet === 'optOut' && <OptOutSheet phone={phone} onClose={close} />}
    </>
  );
}
