import { formatPhone, mobileNumber, optOutNumber } from '@pilotlight/domain';
import * as z from 'zod';
import { newId, save } from '../../../services/sync';
import {
  FormSheet,
  notify,
  TextField,
  useDraftForm,
} from '../../../shared/components';

const schema = z.object({ phone: mobileNumber });

export function OptOutSheet({
  phone = '',
  onClose,
}: {
  phone?: string;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema,
    defaultValues: { phone: formatPhone(phone) },
  });
  const stop = form.submit(async values => {
    await save(optOutNumber.with({ id: newId(), ...values, optedOut: true }));
    notify(`${formatPhone(values.phone)} will get no more texts.`);
    onClose();
  });

  return (
    <FormSheet
      title="Stop texts to a number"
      subtitle="It will get no invoices, arrival texts or replies by text."
      form={form}
      submitLabel="Stop texts"
      onSubmit={stop}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        kind="phone"
        onEnter={stop}
      />
    </FormSheet>
  );
}
