import { serviceSettings, type SavedConnections } from '@pilotlight/domain';
import { useShop } from '../../../services/sync';
import {
  Badge,
  Button,
  Card,
  DraftNotice,
  ErrorState,
  Notice,
  NumberField,
  Row,
  Screen,
  Skeleton,
  Text,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { SaveAndTest } from '../components/SaveAndTest';
import { useConnection, useSavedConnections } from '../hooks/useConnection';
import { statusOf } from '../status';

export default function MailSettingsScreen() {
  const { data, error, refetch } = useSavedConnections();
  if (data) return <MailForm saved={data.settings.mail} />;
  return (
    <Screen title="Email" width="narrow">
      {error ? (
        <ErrorState error={error} onRetry={() => refetch()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function MailForm({ saved }: { saved: SavedConnections['settings']['mail'] }) {
  const { connection, store, test, disconnect } = useConnection('mail');
  const blank = {
    host: '',
    port: 587,
    user: '',
    secret: '',
    from: useShop().email ?? '',
  };
  const form = useDraftForm({
    schema: serviceSettings.mail,
    defaultValues: { ...blank, ...saved },
    draftKey: 'mailSettings',
  });
  const { control } = form;
  const submit = form.submit(async values => {
    await store(values);
    await test();
    form.reset({ ...values, secret: '' });
  });

  return (
    <Screen
      title="Email"
      width="narrow"
      footer={
        <SaveAndTest
          form={form}
          onPress={submit}
          onDisconnect={
            saved && (async () => (await disconnect()) && form.reset(blank))
          }
        />
      }
    >
      <DraftNotice form={form} />
      <Card accessibilityLabel="Mail server">
        <Text tone="muted">
          Invoices, invitations and urgent alerts go out through your own mail
          server. Your email provider lists these values as its SMTP settings.
        </Text>
        {!!connection?.problem && (
          <Notice tone="danger" message={connection.problem} />
        )}
        <Row justify="space-between">
          <Badge {...statusOf(connection)} />
          {connection && (
            <Button
              compact
              variant="secondary"
              label="Send a test"
              onPress={test}
            />
          )}
        </Row>
      </Card>
      <Card gap="lg">
        <TextField
          control={control}
          name="host"
          kind="url"
          label="SMTP server"
          placeholder="smtp.example.com"
        />
        <NumberField
          control={control}
          name="port"
          kind="digits"
          label="Port"
          hint="Usually 587 or 465."
        />
        <TextField
          control={control}
          name="user"
          kind="verbatim"
          label="User name"
        />
        <TextField
          control={control}
          name="secret"
          kind="newPassword"
          label="Password"
          hint={
            saved?.user
              ? 'Leave it empty to keep the saved one, unless you change the server.'
              : 'Many providers want an app password here.'
          }
        />
        <TextField
          control={control}
          name="from"
          kind="email"
          label="Send from"
          placeholder="service@example.com"
        />
      </Card>
    </Screen>
  );
}
