import {
  documentFields,
  editDocument,
  formatMoney,
  invoiceIdFor,
  payerName,
  type Document,
} from '@pilotlight/domain';
import * as z from 'zod';
import { save, useRows } from '../../../../services/sync';
import {
  Notice,
  Sheet,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { useOpenDocument } from '../../hooks/useStartDocument';
import { Bill } from '../Bill';

const schema = z.object({ acceptedBy: documentFields.acceptedBy });

/** The estimate as the customer agrees to it, fit to turn the phone toward them. */
export function AcceptEstimateSheet({
  estimate,
  onClose,
}: {
  estimate: Document;
  onClose: () => void;
}) {
  const { id, depositCents } = estimate;
  const open = useOpenDocument();
  const acceptedBy = useRows(rows => payerName(rows, estimate), [estimate]);
  const form = useDraftForm({ schema, defaultValues: { acceptedBy } });

  const submit = form.submit(async values => {
    await save(editDocument.with({ id, status: 'Accepted', ...values }));
    onClose();
    open(invoiceIdFor(id));
  });

  return (
    <Sheet
      title="Accept this estimate?"
      subtitle="It becomes an open invoice."
      onClose={onClose}
      footer={
        <SubmitButton form={form} label="Convert to invoice" onPress={submit} />
      }
    >
      <Bill document={estimate} />
      {!!depositCents && (
        <Notice
          icon="wallet-outline"
          message={`A deposit of ${formatMoney(depositCents)} is due now.`}
        />
      )}
      <TextField
        control={form.control}
        name="acceptedBy"
        kind="name"
        label="Accepted by"
      />
    </Sheet>
  );
}
