import {
  addPriceItem,
  editPriceItem,
  priceItemFields,
  type PriceItem,
} from '@pilotlight/domain';
import * as z from 'zod';
import { newId, save } from '../../../../services/sync';
import {
  Button,
  Card,
  ChoiceField,
  FormSheet,
  MoneyField,
  notify,
  SwitchField,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { saveChanges } from '../../../../shared/utils/saveChanges';
import { categoryOptions } from '../../looks';

const schema = z.object(priceItemFields);

/** A listed item to edit, or the start of a new one. */
export type PriceDraft = PriceItem | Pick<PriceItem, 'name' | 'category'>;

export function PriceItemSheet({
  item,
  onClose,
}: {
  item: PriceDraft;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema,
    defaultValues: { taxable: true, pinned: true, ...item },
  });
  const { control } = form;
  const listed = 'id' in item ? item : undefined;

  const submit = form.submit(async values => {
    if (listed) await saveChanges(editPriceItem, listed, values);
    else await save(addPriceItem.with({ id: newId(), ...values }));
    onClose();
  });

  async function remove({ id, name }: PriceItem) {
    const archive = (archived: boolean) =>
      save(editPriceItem.with({ id, archived }));
    await archive(true);
    onClose();
    notify(`Removed ${name}`, { label: 'Undo', onPress: () => archive(false) });
  }

  return (
    <FormSheet
      title={listed ? 'Edit price' : 'New price'}
      subtitle={listed && 'Invoices already written keep their prices.'}
      form={form}
      submitLabel="Save price"
      beside={
        listed && (
          <Button
            variant="quietDanger"
            label="Remove"
            onPress={() => remove(listed)}
          />
        )
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <Card gap="lg">
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={categoryOptions}
        />
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Replace drain pump"
        />
        <MoneyField
          control={control}
          name="priceCents"
          label="Price"
          autoFocus={!listed && !!item.name}
          onEnter={submit}
        />
        <SwitchField
          control={control}
          name="taxable"
          label="Taxable"
          hint="At its category’s rate."
        />
        <SwitchField
          control={control}
          name="pinned"
          label="One tap away"
          hint="Offered on every new invoice and estimate."
        />
      </Card>
    </FormSheet>
  );
}
