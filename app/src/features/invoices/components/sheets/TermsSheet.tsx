import {
  addDays,
  distinct,
  documentFields,
  editDocument,
  formatMoney,
  linesOf,
  likelyDeposits,
  type Document,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { useRows, useShop, useToday } from '../../../../services/sync';
import {
  Card,
  ChoiceChips,
  DateField,
  FormSheet,
  MoneyField,
  Stack,
  SwitchField,
  useDraftForm,
} from '../../../../shared/components';
import { saveChanges } from '../../../../shared/utils/saveChanges';
import { useEditing } from '../../hooks/useEditing';
import { termsInWords } from '../../words';

const schema = z
  .object(documentFields)
  .pick({ dueOn: true, depositCents: true, taxExempt: true });

const asTyped = { shouldDirty: true, shouldValidate: true };

export function TermsSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const { mayReprice, mark } = useEditing(document);
  const { termsDays } = useShop();
  const today = useToday();
  const issuedOn = document.issuedOn ?? today;
  const deposits = useRows(
    rows => likelyDeposits(document, linesOf(rows, document.id)),
    [document],
  );
  const [opened] = useState({
    ...document,
    dueOn: document.dueOn ?? addDays(issuedOn, termsDays),
  });
  const form = useDraftForm({ schema, defaultValues: opened });
  const { control } = form;

  const submit = form.submit(async values => {
    await saveChanges(editDocument, opened, { ...values, ...mark });
    onClose();
  });

  return (
    <FormSheet
      title="Terms"
      form={form}
      submitLabel="Save terms"
      onSubmit={submit}
      onClose={onClose}
    >
      <Card gap="lg">
        {document.kind === 'invoice' && (
          <Stack gap="xs">
            <DateField
              control={control}
              name="dueOn"
              label="Due date"
              min={issuedOn}
            />
            <ChoiceChips
              label="Usual terms"
              options={distinct([termsDays, 0, 15, 30]).map(days => ({
                value: addDays(issuedOn, days),
                label: termsInWords(days),
              }))}
              value={form.watch('dueOn')}
              onChange={day => form.setValue('dueOn', day, asTyped)}
            />
          </Stack>
        )}
        <Stack gap="xs">
          <MoneyField
            control={control}
            name="depositCents"
            label="Deposit"
            optional
            hint="Until it is paid, the customer is asked for only this much."
          />
          <ChoiceChips
            label="Usual deposits"
            options={deposits.map(({ name, cents }) => ({
              value: cents,
              label: `${name}, ${formatMoney(cents)}`,
            }))}
            value={form.watch('depositCents')}
            onChange={cents => form.setValue('depositCents', cents, asTyped)}
          />
        </Stack>
        {mayReprice && (
          <SwitchField
            control={control}
            name="taxExempt"
            label="Tax exempt"
            hint={`For this ${document.kind} only.`}
          />
        )}
      </Card>
    </FormSheet>
  );
}
