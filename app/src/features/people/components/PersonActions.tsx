import {
  countOf,
  editPerson,
  firstName,
  isFinished,
  Job,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { currentRows, save } from '../../../services/sync';
import {
  Card,
  Columns,
  confirm,
  ListRow,
  notify,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { SetPasswordSheet } from './SetPasswordSheet';

async function deactivate(user: User) {
  const open = currentRows()
    .where(Job, 'techId', user.id)
    .filter(job => !isFinished(job)).length;
  const sure = await confirm({
    title: `Deactivate ${user.name}?`,
    message: [
      'They are signed out everywhere, and any work still on their phone comes to you for review.',
      open > 0 && `${countOf(open, 'open job')} of theirs will need cover.`,
    ]
      .filter(Boolean)
      .join(' '),
    confirmLabel: 'Deactivate',
    tone: 'danger',
    icon: 'ban-outline',
  });
  if (!sure) return;
  await save(editPerson.with({ id: user.id, active: false }));
  notify(`${firstName(user.name)} is deactivated.`);
}

export function PersonActions({ user }: { user: User }) {
  const navigation = useAppNavigation();
  const isActiveColleague = usePerson().id !== user.id && user.active;
  const [settingPassword, setSettingPassword] = useState(false);
  const name = firstName(user.name);

  return (
    <>
      <Columns minWidth={360}>
        <Card rows>
          <ListRow
            icon="footsteps-outline"
            tone="neutral"
            title={`What ${name} changed`}
            subtitle="Prices, payments and appointments"
            onPress={() => navigation.navigate('History', { userId: user.id })}
          />
          <ListRow
            icon="time-outline"
            tone="neutral"
            title="History"
            subtitle={`Changes to ${name}’s permissions, pay and hours`}
            onPress={() =>
              navigation.navigate('History', { recordId: user.id })
            }
          />
        </Card>
        {isActiveColleague && (
          <Card rows>
            <ListRow
              icon="key-outline"
              title="Set a new password"
              onPress={() => setSettingPassword(true)}
            />
            <ListRow
              icon="ban-outline"
              tone="danger"
              title={`Deactivate ${name}`}
              chevron={false}
              onPress={() => deactivate(user)}
            />
          </Card>
        )}
      </Columns>
      {settingPassword && (
        <SetPasswordSheet
          user={user}
          onClose={() => setSettingPassword(false)}
        />
      )}
    </>
  );
}
