import {
  addPart,
  editPart,
  invalid,
  newPartInput,
  Part,
  partWithSku,
  skuKeyOf,
} from '@pilotlight/domain';
import { useState } from 'react';
import { currentRows, newId, save } from '../../../services/sync';
import {
  Card,
  ChoiceField,
  Columns,
  DraftNotice,
  FormSheet,
  MoneyField,
  NumberField,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

interface Props {
  /** Leave out to add one. */
  part?: Part;
  /** What a new one starts as. */
  name?: string;
  /** In place of closing. */
  onAdded?: (part: Part) => void;
  onClose: () => void;
}

const schema = newPartInput.omit({ id: true });

const categories = [
  { value: 'part', label: 'Part' },
  { value: 'appliance', label: 'Appliance' },
];

function checkIsUnlisted(sku: string) {
  const listed = partWithSku(currentRows(), sku);
  if (listed) {
    throw invalid(
      `“${listed.name}” already has this number${listed.archived ? ', and is archived' : ''}.`,
      'sku',
    );
  }
}

export function PartSheet({
  part,
  name = '',
  onClose,
  onAdded = onClose,
}: Props) {
  const [opened] = useState(part);
  const form = useDraftForm({
    schema,
    defaultValues: opened ?? {
      name,
      sku: '',
      category: 'part',
      onHand: 0,
      reorderAt: 0,
    },
    draftKey: `part/${part?.id ?? 'new'}`,
  });
  const { control } = form;

  const submit = form.submit(async values => {
    if (skuKeyOf(values.sku) !== opened?.skuKey) checkIsUnlisted(values.sku);
    if (opened) return saveChanges(editPart, opened, values).then(onClose);
    const id = newId();
    await save(addPart.with({ id, ...values }));
    const added = currentRows().find(Part, id);
    if (added) onAdded(added);
  });

  function abandon() {
    form.discardDraft();
    onClose();
  }

  return (
    <FormSheet
      title={part ? 'Edit part' : 'New part'}
      form={form}
      submitLabel="Save part"
      onSubmit={submit}
      onClose={abandon}
    >
      <DraftNotice form={form} />
      <Card gap="lg">
        <TextField control={control} name="name" label="Name" />
        <TextField
          control={control}
          name="sku"
          label="Part number"
          kind="code"
        />
        <ChoiceField
          control={control}
          name="category"
          label="Billed as"
          options={categories}
        />
        <MoneyField
          control={control}
          name="priceCents"
          label="Selling price"
          optional
        />
        {!part && (
          <Columns minWidth={120} gap="md">
            <NumberField
              control={control}
              name="onHand"
              label="In stock"
              kind="digits"
            />
            <MoneyField
              control={control}
              name="lastCostCents"
              label="Cost each"
              optional
            />
          </Columns>
        )}
        <NumberField
          control={control}
          name="reorderAt"
          label="Reorder at"
          kind="digits"
          hint="Warns when this many are left. 0 never warns."
        />
      </Card>
    </FormSheet>
  );
}
