import { isFinished, Job, Part, stockQty, usesOf } from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { useRow, useRows } from '../../../services/sync';
import {
  Card,
  Notice,
  NumberField,
  Sheet,
  SubmitButton,
  useDraftForm,
} from '../../../shared/components';
import { shortfallWarning, stockWords } from '../words';
import { PartPicker } from './PartPicker';

interface Props {
  jobId: string | null;
  /** An estimate moves no stock. */
  isEstimate?: boolean;
  submitLabel: string;
  onTake: (part: Part, qty: number) => Promise<unknown>;
  onUnlisted?: (name: string) => void;
  onClose: () => void;
}

const schema = z.object({ qty: stockQty });

/** Asks which part, and then how many. */
export function TakePartSheet(props: Props) {
  const [partId, setPartId] = useState<string>();
  const part = useRow(Part, partId);
  return part ? (
    <HowMany {...props} part={part} />
  ) : (
    <PartPicker
      title="Choose a part"
      onPick={({ id }) => setPartId(id)}
      onUnlisted={props.onUnlisted}
      onClose={props.onClose}
    />
  );
}

function HowMany({
  part,
  jobId,
  isEstimate,
  submitLabel,
  onTake,
  onClose,
}: Props & { part: Part }) {
  const job = useRow(Job, jobId);
  const isOnJob = useRows(
    rows => !!jobId && usesOf(rows, jobId).some(use => use.partId === part.id),
    [jobId, part.id],
  );
  const form = useDraftForm({ schema, defaultValues: { qty: 1 } });
  const warning = !isEstimate && shortfallWarning(part, form.watch('qty'));
  const submit = form.submit(({ qty }) => onTake(part, qty).then(onClose));
  return (
    <Sheet
      title={part.name}
      subtitle={`${part.sku} · ${stockWords(part)}`}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} onPress={submit} />}
    >
      <Card>
        <NumberField
          control={form.control}
          name="qty"
          label="Quantity"
          kind="digits"
          onEnter={submit}
        />
      </Card>
      {isOnJob && !isEstimate && (
        <Notice message="This part is already on the job. Go on only if it needs more." />
      )}
      {!!warning && (
        <Notice
          tone="warning"
          message={
            job && isFinished(job)
              ? 'That is more than is in stock, so the office will be asked for a recount.'
              : warning
          }
        />
      )}
    </Sheet>
  );
}
