import {
  editShop,
  missedCallReply,
  shopFields,
  usualClosedMessage,
} from '@pilotlight/domain';
import * as z from 'zod';
import { save, useShop } from '../../../services/sync';
import {
  FormSheet,
  Notice,
  TextField,
  useDraftForm,
} from '../../../shared/components';

const schema = z.object({ afterHoursMessage: shopFields.afterHoursMessage });

export function WordingSheet({ onClose }: { onClose: () => void }) {
  const shop = useShop();
  const form = useDraftForm({
    schema,
    defaultValues: { afterHoursMessage: shop.afterHoursMessage },
  });
  const edited = {
    ...shop,
    afterHoursMessage: form.watch('afterHoursMessage').trim(),
  };
  const submit = form.submit(async values => {
    await save(editShop.with({ id: shop.id, ...values }));
    onClose();
  });

  return (
    <FormSheet
      title="What callers are texted"
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="afterHoursMessage"
        kind="multiline"
        label="Closed message"
        placeholder={usualClosedMessage}
        optional
      />
      <Notice
        tone="neutral"
        icon="moon-outline"
        title="After hours"
        message={missedCallReply(edited, { afterHours: true })}
      />
      <Notice
        tone="neutral"
        icon="sunny-outline"
        title="During business hours"
        message={missedCallReply(edited, { afterHours: false })}
      />
    </FormSheet>
  );
}
