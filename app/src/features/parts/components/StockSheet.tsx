import { field, moveStock, PartCostTotal, type Part } from '@pilotlight/domain';
import * as z from 'zod';
import { newId, save, useRow } from '../../../services/sync';
import {
  Card,
  MoneyField,
  NumberField,
  Sheet,
  SubmitButton,
  useDraftForm,
} from '../../../shared/components';
import { stockWords } from '../words';

const wording = {
  receive: {
    title: 'Receive stock',
    label: 'Quantity received',
    submit: 'Add to stock',
    hint: 'Backorders are filled first.',
  },
  return: {
    title: 'Return to supplier',
    label: 'Quantity returned',
    submit: 'Take out of stock',
    hint: undefined,
  },
  recount: {
    title: 'Recount',
    label: 'On the shelf',
    submit: 'Save count',
    hint: 'Leave out any that are set aside for a job.',
  },
};
export type StockTask = keyof typeof wording;

interface Props {
  part: Part;
  kind: StockTask;
  /** The likely quantity. */
  qty?: number;
  onClose: () => void;
}

const schema = z.object({ qty: field.count, costCents: field.cents.nullish() });

export function StockSheet({ part, kind, qty, onClose }: Props) {
  const words = wording[kind];
  const costs = useRow(PartCostTotal, kind === 'receive' ? part.id : null);
  const form = useDraftForm({
    schema,
    defaultValues: { qty, costCents: costs?.lastCostCents },
  });
  const submit = form.submit(values =>
    save(
      moveStock.with({ id: newId(), partId: part.id, kind, ...values }),
    ).then(onClose),
  );
  return (
    <Sheet
      title={words.title}
      subtitle={`${part.name} · ${stockWords(part)}`}
      dirty={Object.keys(form.formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <SubmitButton form={form} label={words.submit} onPress={submit} />
      }
    >
      <Card gap="lg">
        <NumberField
          control={form.control}
          name="qty"
          label={words.label}
          hint={words.hint}
          kind="digits"
          onEnter={submit}
        />
        {kind === 'receive' && (
          <MoneyField
            control={form.control}
            name="costCents"
            label="Cost each"
            optional
            onEnter={submit}
          />
        )}
      </Card>
    </Sheet>
  );
}
