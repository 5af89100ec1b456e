import { firstName, setPasswordInput, type User } from '@pilotlight/domain';
import { peopleApi } from '../../../services/api/people.api';
import { FormSheet, notify, useDraftForm } from '../../../shared/components';
import { NewPasswordField } from '../../auth';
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
    <FormSheet
      title="Set a new password"
      subtitle={user.name}
      form={form}
      submitLabel="Save password"
      onSubmit={submit}
      onClose={onClose}
    >
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="Their devices are signed out, and send any unsent work once they sign in again."
        onEnter={submit}
      />
    </FormSheet>
  );
}
