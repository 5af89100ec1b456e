import { changePasswordInput } from '@pilotlight/domain';
import { accountApi } from '../../../services/api/account.api';
import {
  FormSheet,
  notify,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { NewPasswordField } from '../../auth';
import { useRefreshSignIns } from '../hooks/useInvitations';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useDraftForm({
    schema: changePasswordInput,
    defaultValues: { currentPassword: '', password: '' },
  });
  const refreshSignIns = useRefreshSignIns();
  const submit = form.submit(async values => {
    await accountApi.changePassword(values);
    refreshSignIns();
    onClose();
    notify('Password changed.');
  });

  return (
    <FormSheet
      title="Change password"
      form={form}
      submitLabel="Save password"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        onEnter={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="Your other devices are signed out."
        onEnter={submit}
      />
    </FormSheet>
  );
}
