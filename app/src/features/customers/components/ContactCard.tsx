import { formatPhone, type Customer } from '@pilotlight/domain';
import {
  callPhone,
  composeEmail,
  composeText,
} from '../../../services/device/links';
import {
  Card,
  IconButton,
  ListRow,
  notifyError,
  Section,
  Text,
} from '../../../shared/components';

async function handOff(opening: Promise<boolean>, purpose: string) {
  if (!(await opening)) notifyError(`This device has no app for ${purpose}.`);
}

export function ContactCard({
  customer,
  onEdit,
}: {
  customer: Customer;
  onEdit?: () => void;
}) {
  const { phones, email, notes } = customer;
  return (
    <Section title="Contact">
      <Card rows>
        {phones.map(phone => (
          <ListRow
            key={phone}
            title={formatPhone(phone)}
            actions={
              <>
                <IconButton
                  filled
                  icon="chatbubble-outline"
                  label={`Text ${formatPhone(phone)}`}
                  onPress={() => handOff(composeText(phone), 'texts')}
                />
                <IconButton
                  filled
                  icon="call-outline"
                  label={`Call ${formatPhone(phone)}`}
                  onPress={() => handOff(callPhone(phone), 'calls')}
                />
              </>
            }
          />
        ))}
        {phones.length === 0 && (
          <ListRow
            icon="call-outline"
            tone="neutral"
            title={onEdit ? 'Add a phone number' : 'No phone number'}
            onPress={onEdit}
          />
        )}
        {!!email && (
          <ListRow
            title={email}
            actions={
              <IconButton
                filled
                icon="mail-outline"
                label={`Email ${email}`}
                onPress={() => handOff(composeEmail(email), 'email')}
              />
            }
          />
        )}
        {!!notes && (
          <ListRow title="Notes">
            <Text selectable tone="muted">
              {notes}
            </Text>
          </ListRow>
        )}
      </Card>
    </Section>
  );
}
