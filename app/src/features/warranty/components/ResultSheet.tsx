import {
  claimFields,
  editClaim,
  field,
  formatMoney,
  providerName,
  type WarrantyClaim,
} from '@pilotlight/domain';
import * as z from 'zod';
import { save } from '../../../services/sync';
import {
  Card,
  ChoiceField,
  FormSheet,
  MoneyField,
  Text,
  TextField,
  useDraftForm,
} from '../../../shared/components';

interface Props {
  claim: WarrantyClaim;
  status: 'Paid' | 'Denied';
  onClose: () => void;
}

const schema = z.object({
  paidCents: field.positiveCents.optional(),
  denialAction: claimFields.denialAction,
  denialReason: field.orBlank(field.line),
});

const actions = [
  { value: 'billCustomer', label: 'Bill the customer' },
  { value: 'writeOff', label: 'Write it off' },
];

export function ResultSheet({ claim, status, onClose }: Props) {
  const { id, claimedCents } = claim;
  const isPaid = status === 'Paid';
  const form = useDraftForm({
    schema,
    defaultValues: {
      ...(isPaid && { paidCents: claimedCents }),
      denialAction: null,
      denialReason: '',
    },
  });
  const { control } = form;
  const unpaidCents = claimedCents - (form.watch('paidCents') ?? 0);
  const submit = form.submit(values =>
    save(
      editClaim.with({
        id,
        status,
        ...(unpaidCents > 0 || !isPaid
          ? values
          : { paidCents: values.paidCents }),
      }),
    ).then(onClose),
  );

  return (
    <FormSheet
      title={isPaid ? 'Claim paid' : 'Claim denied'}
      subtitle={`${providerName(claim)} · ${formatMoney(claimedCents)} claimed`}
      form={form}
      submitLabel={isPaid ? 'Save payment' : 'Save denial'}
      onSubmit={submit}
      onClose={onClose}
    >
      <Card gap="lg">
        {isPaid && (
          <MoneyField
            control={control}
            name="paidCents"
            label="Amount paid"
            hint="It counts in today’s takings."
          />
        )}
        {(unpaidCents > 0 || !isPaid) && (
          <>
            <ChoiceField
              control={control}
              name="denialAction"
              label={`The unpaid ${formatMoney(unpaidCents)}`}
              options={actions}
            />
            <TextField
              control={control}
              name="denialReason"
              label="Their reason"
              optional
            />
          </>
        )}
      </Card>
      <Text variant="caption" tone="muted">
        This closes the claim, and cannot be undone.
      </Text>
    </FormSheet>
  );
}
