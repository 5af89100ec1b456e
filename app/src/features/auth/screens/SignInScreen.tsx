import { productName, signInInput } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { accountApi } from '../../../services/api/account.api';
import { session, useSession } from '../../../services/session';
import {
  Button,
  Notice,
  Row,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useDraftForm,
  WelcomeCard,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { typedEmail } from '../typedEmail';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useDraftForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
  });
  const submit = form.submit(session.signIn);
  const { signedOutBecause } = useSession();
  const options = useQuery({
    queryKey: ['signInOptions'],
    queryFn: accountApi.options,
  });

  return (
    <WelcomeCard
      title={productName}
      subtitle="Run the whole shop, signal or not."
      footer={
        <Stack gap="none">
          <Button
            compact
            variant="quiet"
            label="I have an invitation"
            onPress={() => navigation.navigate('Join')}
          />
          {(options.data?.signupOpen ?? options.isError) && (
            <Row wrap gap="none" justify="center">
              <Text tone="muted">New to {productName}?</Text>
              <Button
                compact
                variant="quiet"
                label="Create a shop"
                onPress={() => navigation.navigate('CreateShop')}
              />
            </Row>
          )}
          {Platform.OS !== 'web' && (
            <Button
              compact
              variant="quiet"
              label="Use another server"
              onPress={() => session.changeServer()}
            />
          )}
        </Stack>
      }
    >
      {signedOutBecause && (
        <Notice tone="warning" message={signedOutBecause.message} />
      )}
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="username"
        onEnter={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        onEnter={submit}
      />
      <SubmitButton form={form} label="Sign in" onPress={submit} />
      <Button
        compact
        variant="quiet"
        label="Forgot your password?"
        onPress={() => {
          typedEmail.set(form.getValues('email'));
          navigation.navigate('ResetPassword');
        }}
      />
    </WelcomeCard>
  );
}
