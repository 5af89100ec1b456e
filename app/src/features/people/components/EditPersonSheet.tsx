import {
  editPerson,
  personForm,
  roleHints,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { peopleApi } from '../../../services/api/people.api';
import { usePerson } from '../../../services/session';
import {
  ChoiceField,
  Columns,
  FormSheet,
  NumberField,
  Text,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { useRefreshSignIns } from '../hooks/useInvitations';
import { confirmNewOwner, confirmSteppingDown } from '../questions';
import { roleOptions } from '../words';

export function EditPersonSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}) {
  const [opened] = useState(user);
  const form = useDraftForm({
    schema: personForm,
    defaultValues: { ...opened, email: opened.email ?? '' },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const isNewRole = role !== opened.role;
  const isYou = usePerson().id === user.id;
  const refreshSignIns = useRefreshSignIns();

  const submit = form.submit(async ({ email, ...values }) => {
    if (isNewRole && role === 'owner' && !(await confirmNewOwner(values.name)))
      return;
    if (isNewRole && isYou && !(await confirmSteppingDown())) return;
    // Only the server knows whether an email is free, so that one change is never queued.
    if (email !== opened.email) {
      await peopleApi.changeSignIn(user.id, { email });
      refreshSignIns();
    }
    await saveChanges(editPerson, opened, values);
    onClose();
  });

  return (
    <FormSheet
      title="Edit person"
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" kind="name" />
      <TextField control={control} name="email" label="Email" kind="email" />
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        options={roleOptions}
        hint={`${roleHints[role]}${isNewRole ? ' Their permissions start afresh.' : ''}`}
      />
      <Columns minWidth={120}>
        <NumberField
          control={control}
          name="capacityAM"
          label="AM capacity"
          kind="digits"
          suffix="jobs"
        />
        <NumberField
          control={control}
          name="capacityPM"
          label="PM capacity"
          kind="digits"
          suffix="jobs"
        />
      </Columns>
      <Text variant="caption" tone="muted">
        Anyone with capacity has a column on the dispatch board.
      </Text>
    </FormSheet>
  );
}
