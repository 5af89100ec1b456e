import { formatPhone, textBackTest } from '@pilotlight/domain';
import { connectionsApi } from '../../../services/api/connections.api';
import { flushOutbox } from '../../../services/sync';
import {
  notify,
  Sheet,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../shared/components';

export function TextBackTestSheet({ onClose }: { onClose: () => void }) {
  const form = useDraftForm({
    schema: textBackTest,
    defaultValues: { to: '' },
  });
  const send = form.submit(async ({ to }) => {
    await flushOutbox();
    await connectionsApi.testTextBack(to);
    notify(`Sent to ${formatPhone(to)}.`);
    onClose();
  });

  return (
    <Sheet
      title="Test the text-back"
      subtitle="You get the text that a caller would get right now."
      onClose={onClose}
      footer={<SubmitButton form={form} label="Send test" onPress={send} />}
    >
      <TextField
        control={form.control}
        name="to"
        kind="phone"
        label="Your mobile"
        onEnter={send}
      />
    </Sheet>
  );
}
