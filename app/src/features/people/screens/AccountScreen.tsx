import { can, User } from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { useRow } from '../../../services/sync';
import { Card, ListRow, Screen, Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { ChangePasswordSheet } from '../components/ChangePasswordSheet';
import { Devices } from '../components/Devices';
import { ProfileCard } from '../components/ProfileCard';
import { Sight } from '../components/Sight';

export default function AccountScreen() {
  const navigation = useAppNavigation();
  const person = usePerson();
  const user = useRow(User, person.id);
  const [changing, setChanging] = useState(false);

  return (
    <Screen title="My account" width="narrow">
      {user && <ProfileCard user={user} />}
      <Card rows>
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => setChanging(true)}
        />
      </Card>
      <Devices userId={person.id} />
      {person.role !== 'owner' && (
        <Section title="What you can see" hint="An owner sets this.">
          <Sight person={person} />
        </Section>
      )}
      <Card rows>
        <ListRow
          icon="person-remove-outline"
          tone="danger"
          title="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        {can(person, 'manageShop') && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete the shop"
            onPress={() => navigation.navigate('DeleteShop')}
          />
        )}
      </Card>
      {changing && <ChangePasswordSheet onClose={() => setChanging(false)} />}
    </Screen>
  );
}
