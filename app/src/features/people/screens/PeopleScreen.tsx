import { sortedBy, User } from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import {
  Card,
  ListScreen,
  NewButton,
  SplitView,
  useSplitSelection,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { HandInNotice } from '../components/HandInNotice';
import { PersonDetail } from '../components/PersonDetail';
import { PersonRow } from '../components/PersonRow';
import { useWaitingHandIns } from '../hooks/useHandIns';
import { useInvitations } from '../hooks/useInvitations';

const searchFrom = 9;

export default function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const [query, setQuery] = useState('');
  const people = useRows(
    rows =>
      sortedBy(
        rows.all(User),
        user => Number(!user.active),
        user => user.name.toLowerCase(),
      ),
    [],
  );
  const handIns = useWaitingHandIns();
  const invitationOf = useInvitations();
  const { selectedId, open } = useSplitSelection(userId =>
    navigation.navigate('Person', { userId }),
  );
  const isMatch = ({ name, email }: User) =>
    `${name} ${email ?? ''}`.toLowerCase().includes(query.trim().toLowerCase());

  const list = (
    <ListScreen
      title="People"
      actions={
        <NewButton
          label="New person"
          onPress={() => navigation.navigate('AddPerson')}
        />
      }
      search={
        people.length >= searchFrom
          ? { label: 'Search people', value: query, onChange: setQuery }
          : undefined
      }
      items={people.filter(isMatch)}
      groupOf={
        people.every(user => user.active)
          ? undefined
          : user => (user.active ? 'Active' : 'Deactivated')
      }
      listHeader={
        handIns.length > 0 &&
        handIns.map(handIn => <HandInNotice key={handIn.id} handIn={handIn} />)
      }
      renderItem={user => (
        <Card
          rows
          selected={user.id === selectedId}
          onPress={() => open(user.id)}
        >
          <PersonRow user={user} invitation={invitationOf(user.id)} />
        </Card>
      )}
      empty={{ icon: 'people-outline', title: 'Nobody here yet' }}
    />
  );

  return (
    <SplitView
      list={list}
      detail={
        selectedId && <PersonDetail key={selectedId} userId={selectedId} />
      }
      placeholder={{
        icon: 'shield-checkmark-outline',
        title: 'Choose a person',
        message: 'Their permissions, pay and devices show here.',
      }}
    />
  );
}
