import {
  firstName,
  invitationDays,
  newcomerForm,
  roleHints,
  type Invitation,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { peopleApi } from '../../../services/api/people.api';
import { useOnline } from '../../../services/sync';
import {
  Button,
  Card,
  ChoiceField,
  DraftNotice,
  notify,
  OfflineNotice,
  Screen,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { NewPasswordField } from '../../auth';
import { InvitationPanel } from '../components/InvitationPanel';
import { useRefreshSignIns } from '../hooks/useInvitations';
import { confirmNewOwner } from '../questions';
import { roleOptions } from '../words';

const entryOptions = [
  { value: 'password', label: 'Set a password' },
  { value: 'invitation', label: 'Invite them' },
];

export default function AddPersonScreen({
  navigation,
}: ScreenProps<'AddPerson'>) {
  const form = useDraftForm({
    schema: newcomerForm,
    defaultValues: {
      name: '',
      email: '',
      role: 'tech',
      entry: 'password',
      password: '',
    },
    draftKey: 'addPerson',
  });
  const { control } = form;
  const [role, entry] = useWatch({ control, name: ['role', 'entry'] });
  const [invited, setInvited] = useState<{
    user: User;
    invitation: Invitation;
  }>();
  const refreshSignIns = useRefreshSignIns();
  const online = useOnline();

  const submit = form.submit(async values => {
    if (values.role === 'owner' && !(await confirmNewOwner(values.name)))
      return;
    const { user, invitation } = await peopleApi.add(values);
    refreshSignIns();
    if (invitation) return setInvited({ user, invitation });
    notify(`${firstName(user.name)} can sign in now.`);
    navigation.goBack();
  });

  if (invited) {
    return (
      <Screen
        title={`${firstName(invited.user.name)} is invited`}
        width="narrow"
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <Card>
          <InvitationPanel {...invited} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title="Add a person"
      width="narrow"
      footer={
        <SubmitButton
          form={form}
          label={entry === 'password' ? 'Add person' : 'Add and invite'}
          onPress={submit}
        />
      }
    >
      {!online && (
        <OfflineNotice message="Adding a person needs signal. What you type is kept." />
      )}
      <DraftNotice form={form} />
      <Card gap="lg">
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          onEnter={() => form.setFocus('email')}
        />
        <TextField control={control} name="email" label="Email" kind="email" />
        <ChoiceField
          control={control}
          name="role"
          label="Role"
          options={roleOptions}
          hint={roleHints[role]}
        />
      </Card>
      <Card gap="lg">
        <ChoiceField
          control={control}
          name="entry"
          label="How they get in"
          options={entryOptions}
          hint={
            entry === 'invitation'
              ? `They choose their own password, with a link that works once, for ${invitationDays} days.`
              : undefined
          }
        />
        {entry === 'password' && (
          <NewPasswordField
            control={control}
            name="password"
            label="Password"
            hint="They can change it later."
            onEnter={submit}
          />
        )}
      </Card>
    </Screen>
  );
}
