import {
  formatPhone,
  serviceSettings,
  type SavedConnections,
} from '@pilotlight/domain';
import { useEffect, useState } from 'react';
import { copyText } from '../../../services/device/clipboard';
import {
  Button,
  ErrorState,
  Labelled,
  Notice,
  notify,
  notifyError,
  Row,
  Sheet,
  Skeleton,
  Text,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { catalog, type WebService } from '../catalog';
import { useConnection, useSavedConnections } from '../hooks/useConnection';
import { SaveAndTest } from './SaveAndTest';

interface Values {
  url: string;
  secret?: string;
  user?: string;
  alertPhone?: string | null;
}

export function ConnectionSheet({
  service,
  onClose,
}: {
  service: WebService;
  onClose: () => void;
}) {
  const { data, error, refetch } = useSavedConnections();
  const { store, test, disconnect } = useConnection(service);
  const saved: Values | undefined = data?.settings[service];
  const isFileStore = service === 'fileStore';
  const [isFilled, setIsFilled] = useState(false);
  const form = useDraftForm<Values, Values>({
    schema: serviceSettings[service],
    defaultValues: { url: '', secret: '', user: '' },
  });
  const { reset, control } = form;

  useEffect(() => {
    if (!data || isFilled) return;
    reset({
      url: '',
      secret: '',
      user: '',
      ...saved,
      alertPhone: formatPhone(saved?.alertPhone ?? ''),
    });
    setIsFilled(true);
  }, [data, saved, isFilled, reset]);

  const submit = form.submit(async values => {
    await store(values);
    reset(form.getValues());
    await test();
    onClose();
  });

  return (
    <Sheet
      title={catalog[service].title}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        isFilled && (
          <SaveAndTest
            form={form}
            onPress={submit}
            onDisconnect={
              saved && (async () => (await disconnect()) && onClose())
            }
          />
        )
      }
    >
      {!isFilled &&
        (error ? (
          <ErrorState error={error} onRetry={() => refetch()} />
        ) : (
          <Skeleton rows={2} />
        ))}
      {isFilled && (
        <>
          <TextField
            control={control}
            name="url"
            kind="url"
            label={isFileStore ? 'WebDAV folder address' : 'Gateway address'}
            placeholder="https://"
            hint={
              isFileStore
                ? 'The folder must exist already.'
                : 'From whoever set up the gateway to your provider.'
            }
          />
          {isFileStore && (
            <TextField
              control={control}
              name="user"
              kind="verbatim"
              label="User name"
            />
          )}
          <TextField
            control={control}
            name="secret"
            kind="newPassword"
            label={isFileStore ? 'Password' : 'Shared secret'}
            hint={
              saved
                ? 'Leave it empty to keep the saved one, unless you change the address.'
                : 'It is stored encrypted, and never shown again.'
            }
          />
          {service === 'phoneLine' && (
            <>
              <TextField
                control={control}
                name="alertPhone"
                kind="phone"
                label="Your mobile"
                optional
                hint="After-hours calls are texted to it."
              />
              <WebhookAddress url={data?.phoneWebhookUrl ?? null} />
            </>
          )}
        </>
      )}
    </Sheet>
  );
}

function WebhookAddress({ url }: { url: SavedConnections['phoneWebhookUrl'] }) {
  if (!url)
    return (
      <Notice
        tone="warning"
        message="Missed calls and replies cannot arrive until whoever runs this server gives it a public address (PUBLIC_URL)."
      />
    );
  return (
    <Labelled
      label="Webhook address"
      hint="The gateway reports missed calls and texts to it."
    >
      <Row>
        <Text grow selectable variant="caption">
          {url}
        </Text>
        <Button
          compact
          variant="secondary"
          label="Copy"
          onPress={async () =>
            (await copyText(url))
              ? notify('Address copied.')
              : notifyError('Select the address and copy it by hand.')
          }
        />
      </Row>
    </Labelled>
  );
}
