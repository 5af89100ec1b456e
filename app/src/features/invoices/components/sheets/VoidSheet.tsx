import {
  documentFields,
  documentTitle,
  editDocument,
  formatMoney,
  type Document,
} from '@pilotlight/domain';
import * as z from 'zod';
import { save } from '../../../../services/sync';
import {
  Card,
  ChoiceChips,
  FormSheet,
  Notice,
  optionsOf,
  Sheet,
  TextField,
  useDraftForm,
} from '../../../../shared/components';

const schema = z.object({ voidReason: documentFields.voidReason });

const usualReasons = optionsOf([
  'Written by mistake',
  'Duplicate',
  'Customer canceled',
]);

export function VoidSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const { id, kind, paidCents } = document;
  const form = useDraftForm({ schema, defaultValues: { voidReason: '' } });
  const submit = form.submit(values =>
    save(editDocument.with({ id, status: 'Void', ...values })).then(onClose),
  );
  const title = `Void ${documentTitle(document)}?`;

  if (paidCents > 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice
          tone="warning"
          title={`${formatMoney(paidCents)} has been paid on it`}
          message="It can be voided once its payments have been refunded."
        />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={title}
      subtitle="Nothing will be owed on it. This cannot be undone."
      form={form}
      variant="danger"
      submitLabel={`Void ${kind}`}
      onSubmit={submit}
      onClose={onClose}
    >
      <Card gap="xs">
        <TextField control={form.control} name="voidReason" label="Reason" />
        <ChoiceChips
          label="Usual reasons"
          options={usualReasons}
          value={form.watch('voidReason')}
          onChange={reason =>
            form.setValue('voidReason', reason, { shouldValidate: true })
          }
        />
      </Card>
    </FormSheet>
  );
}
