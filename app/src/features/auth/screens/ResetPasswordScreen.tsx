import {
  forgottenPasswordInput,
  resetMinutes,
  resetPasswordInput,
} from '@pilotlight/domain';
import { useEffect, useState } from 'react';
import { accountApi } from '../../../services/api/account.api';
import { session } from '../../../services/session';
import {
  Button,
  notify,
  SubmitButton,
  Text,
  TextField,
  useDraftForm,
  WelcomeCard,
} from '../../../shared/components';
import { BackToSignIn } from '../components/BackToSignIn';
import { NewPasswordField } from '../components/NewPasswordField';
import { typedEmail } from '../typedEmail';

export default function ResetPasswordScreen() {
  const [email, setEmail] = useState<string>();
  return email ? <EnterCode email={email} /> : <AskForCode onNext={setEmail} />;
}

function AskForCode({ onNext }: { onNext: (email: string) => void }) {
  const form = useDraftForm({
    schema: forgottenPasswordInput,
    defaultValues: { email: typedEmail.get() },
  });
  useEffect(() => typedEmail.set(''), []);
  const submit = form.submit(async ({ email }) => {
    await accountApi.askForReset(email);
    onNext(email);
  });

  return (
    <WelcomeCard
      title="Reset your password"
      subtitle="We’ll email you a code."
      footer={<BackToSignIn />}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="username"
        onEnter={submit}
      />
      <SubmitButton form={form} label="Send code" onPress={submit} />
      <Button
        compact
        variant="quiet"
        label="I already have a code"
        onPress={form.submit(({ email }) => onNext(email))}
      />
    </WelcomeCard>
  );
}

function EnterCode({ email }: { email: string }) {
  const form = useDraftForm({
    schema: resetPasswordInput,
    defaultValues: { email, code: '', password: '' },
  });
  const submit = form.submit(values => session.enter('/auth/reset', values));

  async function askAgain() {
    await accountApi.askForReset(email);
    notify('Asked for another code.');
  }

  return (
    <WelcomeCard
      title="Check your email"
      subtitle={`If ${email} has an account, its code works for ${resetMinutes} minutes.`}
      footer={<BackToSignIn />}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        kind="code"
        autoComplete="one-time-code"
        placeholder="ABCD-EFGH"
        onEnter={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="Your other devices will be signed out."
        onEnter={submit}
      />
      <SubmitButton form={form} label="Save and sign in" onPress={submit} />
      <Text variant="caption" tone="muted" align="center">
        Nothing came? Your shop may not send email. An owner can set your
        password under People, and whoever runs the server can set an owner’s.
      </Text>
      <Button
        compact
        variant="quiet"
        label="Send another code"
        onPress={askAgain}
      />
    </WelcomeCard>
  );
}
