import { deleteAccountInput, isLastOwner } from '@pilotlight/domain';
import { deletionApi } from '../../../services/api/deletion.api';
import { usePerson } from '../../../services/session';
import {
  flushOutbox,
  syncNow,
  useRows,
  useSyncStatus,
} from '../../../services/sync';
import {
  Card,
  Notice,
  Screen,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useWaitingPhotos } from '../../photos';
import { Consequences } from '../components/Consequences';
import { Finality } from '../components/Finality';
import { LastOwner } from '../components/LastOwner';

const title = 'Delete my account';

export default function DeleteAccountScreen() {
  const navigation = useAppNavigation();
  const { id } = usePerson();
  const isLast = useRows(rows => isLastOwner(rows, id), [id]);
  const { online, pending, failed } = useSyncStatus();
  const hasUnsentWork = useWaitingPhotos().length + pending > 0;
  const isReady = online && !hasUnsentWork;
  const form = useDraftForm({
    schema: deleteAccountInput,
    defaultValues: { password: '' },
  });

  const submit = form.submit(async proof => {
    await flushOutbox();
    await deletionApi.deleteAccount(proof);
    // The server now turns this device away, which wipes it and hands in whatever was refused.
    syncNow();
  });
  const openSync = {
    label: 'See unsent work',
    onPress: () => navigation.navigate('Sync'),
  };

  if (isLast) {
    return (
      <Screen title={title} width="narrow">
        <LastOwner />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      width="narrow"
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label="Delete my account for good"
          disabled={!isReady}
          onPress={submit}
        />
      }
    >
      {hasUnsentWork && (
        <Notice
          tone="danger"
          title="Send your work first"
          message="Some changes or photos on this device have not reached the shop yet."
          action={openSync}
        />
      )}
      {!hasUnsentWork && failed > 0 && (
        <Notice
          message="Some of your changes were refused. They will go to an owner for review."
          action={openSync}
        />
      )}
      <Card>
        <Consequences
          of={{
            'What is deleted':
              'Your email and password. Every device of yours is signed out, and the shop’s data leaves it.',
            'What stays':
              'The shop’s pay and job records, with only your name on them.',
          }}
        />
      </Card>
      <Finality />
      <Card>
        <TextField
          control={form.control}
          name="password"
          label="Your password"
          kind="password"
        />
      </Card>
    </Screen>
  );
}
