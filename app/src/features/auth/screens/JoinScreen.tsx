import {
  invitationCodeInput,
  setPasswordInput,
  type Invitee,
} from '@pilotlight/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { accountApi } from '../../../services/api/account.api';
import { session } from '../../../services/session';
import {
  Avatar,
  Row,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useDraftForm,
  WelcomeCard,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { BackToSignIn } from '../components/BackToSignIn';
import { NewPasswordField } from '../components/NewPasswordField';

type Invited = Invitee & { code: string };

export default function JoinScreen({ route }: ScreenProps<'Join'>) {
  const [invited, setInvited] = useState<Invited>();
  const code = route.params?.code ?? '';
  return invited ? (
    <ChoosePassword {...invited} />
  ) : (
    <EnterCode key={code} linkedCode={code} onFound={setInvited} />
  );
}

function EnterCode({
  linkedCode,
  onFound,
}: {
  linkedCode: string;
  onFound: (invited: Invited) => void;
}) {
  const form = useDraftForm({
    schema: invitationCodeInput,
    defaultValues: { code: linkedCode },
  });
  const submit = form.submit(async ({ code }) =>
    onFound({ ...(await accountApi.invitee(code)), code }),
  );
  const followLink = useEffectEvent(submit);
  useEffect(() => {
    if (linkedCode) void followLink();
  }, [linkedCode]);

  return (
    <WelcomeCard
      title="Join your shop"
      subtitle="Enter the code from your invitation."
      footer={<BackToSignIn />}
    >
      <TextField
        control={form.control}
        name="code"
        label="Invitation code"
        kind="code"
        placeholder="ABCD-EFGH-JKMN"
        onEnter={submit}
      />
      <SubmitButton
        // The only field already shows what is wrong with it.
        form={
          form.formState.errors.code ? { ...form, problem: undefined } : form
        }
        label="Continue"
        onPress={submit}
      />
    </WelcomeCard>
  );
}

function ChoosePassword({ code, name, email, shopName }: Invited) {
  const form = useDraftForm({
    schema: setPasswordInput,
    defaultValues: { password: '' },
  });
  const submit = form.submit(({ password }) =>
    session.enter('/auth/join', { code, password }),
  );

  return (
    <WelcomeCard
      title={`Join ${shopName}`}
      subtitle="From now on you sign in with this email and the password you choose."
      footer={<BackToSignIn />}
    >
      <Row gap="md">
        <Avatar name={name} />
        <Stack grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text tone="muted">{email}</Text>
        </Stack>
      </Row>
      <NewPasswordField
        control={form.control}
        name="password"
        label="Choose a password"
        onEnter={submit}
      />
      <SubmitButton form={form} label="Join" onPress={submit} />
    </WelcomeCard>
  );
}
