import {
  discountTerms,
  editDocument,
  linesOf,
  totalWithDiscount,
  type Discount,
  type Document,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { save, useRows } from '../../../../services/sync';
import {
  AmountRow,
  Button,
  Card,
  ChoiceField,
  FormSheet,
  MoneyField,
  NumberField,
  PillSwitch,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { useEditing } from '../../hooks/useEditing';
import { categoryOptions } from '../../looks';

const [percentOff, amountOff] = discountTerms.options;

const measures = [
  { value: true, label: 'Percent' },
  { value: false, label: 'Amount' },
];

export function DiscountSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const { id, discount } = document;
  const { mark } = useEditing(document);
  const lines = useRows(rows => linesOf(rows, id), [id]);
  const [isPercent, setIsPercent] = useState(!discount || 'pct' in discount);
  const schema: z.ZodType<Discount, z.input<typeof discountTerms>> = isPercent
    ? percentOff
    : amountOff;
  const form = useDraftForm({
    schema,
    defaultValues: discount ?? { category: null, reason: '' },
  });
  const { control } = form;
  const typed = schema.safeParse(form.watch()).data ?? null;
  const charged = categoryOptions.filter(
    ({ value }) =>
      value === discount?.category ||
      lines.some(line => line.category === value),
  );

  async function apply(wanted: Discount | null) {
    await save(editDocument.with({ id, discount: wanted, ...mark }));
    onClose();
  }

  return (
    <FormSheet
      title="Discount"
      form={form}
      submitLabel="Apply discount"
      beside={
        discount && (
          <Button
            variant="quietDanger"
            label="Remove"
            onPress={() => apply(null)}
          />
        )
      }
      onSubmit={form.submit(apply)}
      onClose={onClose}
    >
      <Card gap="lg">
        <PillSwitch
          label="Discount by"
          options={measures}
          value={isPercent}
          onChange={value => {
            form.clearErrors();
            setIsPercent(value);
          }}
        />
        {isPercent ? (
          <NumberField
            control={control}
            name="pct"
            label="Percent off"
            suffix="%"
          />
        ) : (
          <MoneyField
            control={control}
            name="cents"
            label="Amount off"
            hint="Before tax. Its tax comes off too."
          />
        )}
        <ChoiceField
          control={control}
          name="category"
          label="Applies to"
          options={[{ value: null, label: 'Everything' }, ...charged]}
        />
        <TextField
          control={control}
          name="reason"
          label="Shown as"
          optional
          placeholder="Discount"
        />
      </Card>
      <Card>
        <AmountRow
          total
          label="New total"
          cents={totalWithDiscount(lines, { ...document, discount: typed })}
        />
      </Card>
    </FormSheet>
  );
}
