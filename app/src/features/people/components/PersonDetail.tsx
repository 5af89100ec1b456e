import { editPerson, firstName, roleHints, User } from '@pilotlight/domain';
import { useState } from 'react';
import { save, useOnline, useRow, useRowSync } from '../../../services/sync';
import {
  Columns,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  Section,
  Stack,
} from '../../../shared/components';
import { useHandInsOf } from '../hooks/useHandIns';
import { Devices } from './Devices';
import { EditPersonSheet } from './EditPersonSheet';
import { HandInNotice } from './HandInNotice';
import { InvitationNotice } from './InvitationNotice';
import { Pay } from './Pay';
import { PermissionSwitches } from './PermissionSwitches';
import { PersonActions } from './PersonActions';
import { ProfileCard } from './ProfileCard';
import { Sight } from './Sight';

export function PersonDetail({ userId }: { userId: string }) {
  const user = useRow(User, userId);
  const handIns = useHandInsOf(userId);
  const isPending = useRowSync(User, userId) === 'pending';
  const online = useOnline();
  const [editing, setEditing] = useState(false);

  if (!user) {
    return (
      <Screen title="Person">
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title="This person could not be found"
          message="The link may be old or mistyped."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={user.name}
      width="wide"
      actions={
        user.email !== null && (
          <IconButton
            icon="create-outline"
            label="Edit person"
            onPress={() => setEditing(true)}
          />
        )
      }
      pinned={
        isPending &&
        !online && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={`${firstName(user.name)} keeps their old access until this device has signal.`}
          />
        )
      }
    >
      {handIns.map(handIn => (
        <HandInNotice key={handIn.id} handIn={handIn} />
      ))}
      {user.active ? (
        <InvitationNotice user={user} />
      ) : (
        <Deactivated user={user} />
      )}
      <Columns minWidth={360} gap="xl">
        <Stack gap="lg">
          <ProfileCard user={user} />
          <Pay user={user} />
          {user.active && user.role !== 'owner' && (
            <PermissionSwitches user={user} />
          )}
        </Stack>
        <Stack gap="lg">
          {user.active && <Summary user={user} />}
          {user.email !== null && (
            <Devices userId={userId} isDeactivated={!user.active} />
          )}
          <PersonActions user={user} />
        </Stack>
      </Columns>
      {editing && (
        <EditPersonSheet user={user} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

function Summary({ user }: { user: User }) {
  if (user.role === 'owner') {
    return (
      <Notice
        icon="key-outline"
        title="An owner has every permission"
        message={roleHints.owner}
      />
    );
  }
  return (
    <Section
      title={`What ${firstName(user.name)} sees`}
      hint="The rest is never sent to their devices."
    >
      <Sight person={user} />
    </Section>
  );
}

function Deactivated({ user: { id, email } }: { user: User }) {
  const reactivate = () => save(editPerson.with({ id, active: true }));
  return (
    <Notice
      tone="neutral"
      icon="ban-outline"
      title="Deactivated"
      message="They cannot sign in. Their jobs, hours and pay stay on record."
      action={
        email === null
          ? undefined
          : { label: 'Reactivate', onPress: reactivate }
      }
    />
  );
}
