import {
  addLine,
  deleteLine,
  editLine,
  formatMoney,
  lineCategoryLabels,
  lineCents,
  lineFields,
  listingOf,
  type Document,
  type LineItem,
} from '@pilotlight/domain';
import * as z from 'zod';
import { newId, save, useRows } from '../../../../services/sync';
import {
  Button,
  Card,
  ChoiceField,
  Columns,
  DraftNotice,
  FormSheet,
  MoneyField,
  NumberField,
  SwitchField,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { saveChanges } from '../../../../shared/utils/saveChanges';
import { useEditing } from '../../hooks/useEditing';
import { categoryOptions } from '../../looks';

interface Props {
  document: Document;
  /** Leave out for a new line. */
  line?: LineItem;
  start?: Pick<LineItem, 'category' | 'description'>;
  onClose: () => void;
}

const schema = z.object(lineFields);

export function LineSheet({ document, line, start, onClose }: Props) {
  const { mayReprice, mark } = useEditing(document);
  const form = useDraftForm({
    schema,
    defaultValues: line ?? {
      category: 'labor',
      description: '',
      qty: 1,
      taxable: true,
      covered: false,
      ...start,
    },
    draftKey: `line/${line?.id ?? document.id}`,
  });
  const { control } = form;
  const typed = form.watch();
  const ratePct = document.taxExempt ? 0 : document.taxRates[typed.category];
  const isListed = useRows(rows => !!line && !!listingOf(rows, line), [line]);
  const isPriceFixed = !mayReprice && isListed;
  const priced = schema.safeParse(typed).data;

  const submit = form.submit(async values => {
    if (line) await saveChanges(editLine, line, { ...values, ...mark });
    else
      await save(
        addLine.with({
          id: newId(),
          documentId: document.id,
          ...values,
          ...mark,
        }),
      );
    onClose();
  });

  function abandon() {
    form.discardDraft();
    onClose();
  }

  const removal = line && (
    <Button
      variant="quietDanger"
      label="Remove"
      onPress={async () => {
        await save(deleteLine.with({ id: line.id, ...mark }));
        abandon();
      }}
    />
  );

  return (
    <FormSheet
      title={line ? 'Edit line' : 'New line'}
      form={form}
      submitLabel={line ? 'Save line' : `Add to ${document.kind}`}
      beside={removal}
      onSubmit={submit}
      onClose={abandon}
    >
      <DraftNotice form={form} />
      <Card gap="lg">
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={categoryOptions}
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          optional
          placeholder={lineCategoryLabels[typed.category]}
        />
        <Columns minWidth={120} gap="md">
          <NumberField
            control={control}
            name="qty"
            label="Quantity"
            hint={
              priced && priced.qty !== 1
                ? `Comes to ${formatMoney(lineCents(priced))}`
                : undefined
            }
          />
          <MoneyField
            control={control}
            name="unitCents"
            label="Price"
            disabled={isPriceFixed}
            hint={isPriceFixed ? 'Set by the price list' : undefined}
            onEnter={submit}
          />
        </Columns>
        <SwitchField
          control={control}
          name="taxable"
          label="Taxable"
          hint={`Tax on ${lineCategoryLabels[typed.category].toLowerCase()} is ${ratePct}% on this ${document.kind}.`}
        />
        <SwitchField
          control={control}
          name="covered"
          label="Under warranty"
          hint="The customer is not charged, and the office claims it."
        />
      </Card>
    </FormSheet>
  );
}
