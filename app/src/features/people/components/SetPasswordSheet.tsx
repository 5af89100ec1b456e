import { firstName, setPasswordInput, type User } from '@pilotlight/domain';
import { peopleApi } from '../../../services/api/people.api';
import {
  notify,
  Sheet,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { useRefreshSignIns } from '../hooks/useInvitations';

export function SetPasswordSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema: setPasswordInput,
    defaultValues: { password: '' },
  });
  const refreshSignIns = useRefreshSignIns();
  const submit = form.submit(async values => {
    await peopleApi.changeSignIn(user.id, values);
    refreshSignIns();
    onClose();
    notify(`${firstName(user.name)} can sign in with the new password.`);
  });

  return (
    <Sheet
      title="Set a new password"
      subtitle={user.name}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton form={form} label="Save password" onPress={submit} />
      }
    >
      <TextField
        control={form.control}
        name="password"
        label="New password"
        kind="newPassword"
        hint="At least 8 characters. Their devices are signed out, and send any unsent work once they sign in again."
        onEnter={submit}
      />
    </Sheet>
  );
}
