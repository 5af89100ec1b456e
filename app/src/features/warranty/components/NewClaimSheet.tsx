import {
  claimableLines,
  claimLineIds,
  describeDocument,
  formatMoney,
  lineCents,
  lineName,
  linesOf,
  startClaim,
  worthOf,
  type Document,
} from '@pilotlight/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { newId, save, useRows } from '../../../services/sync';
import {
  AmountRow,
  Card,
  Checkbox,
  FormSheet,
  Labelled,
  Notice,
  useDraftForm,
} from '../../../shared/components';
import { InvoicePicker } from './InvoicePicker';
import { ProviderFields, providerInput } from './ProviderFields';

interface Props {
  onAdded: (claimId: string) => void;
  onClose: () => void;
}

const schema = providerInput.extend({
  lineIds: claimLineIds,
});

/** Given several invoices, it first asks which. */
export function NewClaimSheet({
  invoices,
  ...props
}: Props & { invoices: readonly Document[] }) {
  const [invoice, setInvoice] = useState(
    invoices.length === 1 ? invoices[0] : undefined,
  );
  return invoice ? (
    <ClaimForm invoice={invoice} {...props} />
  ) : (
    <InvoicePicker
      invoices={invoices}
      onPick={setInvoice}
      onClose={props.onClose}
    />
  );
}

function ClaimForm({
  invoice,
  onAdded,
  onClose,
}: Props & { invoice: Document }) {
  const { lines, claimable, subtitle } = useRows(
    rows => ({
      lines: linesOf(rows, invoice.id),
      claimable: claimableLines(rows, invoice.id),
      subtitle: describeDocument(rows, invoice.id),
    }),
    [invoice.id],
  );
  const covered = claimable.filter(line => line.covered);
  const form = useDraftForm({
    schema,
    defaultValues: {
      provider: '',
      claimNo: '',
      lineIds: (covered.length > 0 ? covered : claimable).map(line => line.id),
    },
  });
  const { lineIds } = form.watch();
  const billedIds = lineIds.filter(id => !covered.some(line => line.id === id));
  const isAlreadyPaid =
    worthOf(invoice, lines, billedIds) > Math.max(0, invoice.balanceCents);

  const submit = form.submit(async values => {
    const id = newId();
    await save(startClaim.with({ id, documentId: invoice.id, ...values }));
    onClose();
    onAdded(id);
  });

  return (
    <FormSheet
      title="New warranty claim"
      subtitle={subtitle}
      form={form}
      submitLabel="Create claim"
      onSubmit={submit}
      onClose={onClose}
    >
      <Card gap="lg">
        <FormProvider {...form}>
          <ProviderFields />
        </FormProvider>
      </Card>
      <Card>
        <Labelled
          label="Lines to claim"
          hint="They come off the customer’s total."
          error={form.formState.errors.lineIds?.message}
        >
          {claimable.map(line => (
            <Checkbox
              key={line.id}
              label={lineName(line)}
              hint={formatMoney(lineCents(line))}
              value={lineIds.includes(line.id)}
              onChange={isOn =>
                form.setValue(
                  'lineIds',
                  isOn
                    ? [...lineIds, line.id]
                    : lineIds.filter(id => id !== line.id),
                )
              }
            />
          ))}
        </Labelled>
        <AmountRow
          total
          label="Claim, with tax"
          cents={worthOf(invoice, lines, lineIds)}
        />
      </Card>
      {isAlreadyPaid && (
        <Notice
          tone="warning"
          message="The customer has already paid for some of this, and will be owed a refund."
        />
      )}
    </FormSheet>
  );
}
