import {
  documentFields,
  editDocument,
  workHeadings,
  type Document,
} from '@pilotlight/domain';
import * as z from 'zod';
import { save } from '../../../../services/sync';
import {
  DraftNotice,
  Sheet,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { useEditing } from '../../hooks/useEditing';

const schema = z.object({ note: documentFields.note });

export function NoteSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const { id, kind, note } = document;
  const { mark } = useEditing(document);
  const form = useDraftForm({
    schema,
    defaultValues: { note },
    draftKey: `documentNote/${id}`,
  });
  const submit = form.submit(values =>
    save(editDocument.with({ id, ...values, ...mark })).then(onClose),
  );
  return (
    <Sheet
      title={workHeadings[kind]}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save" onPress={submit} />}
    >
      <DraftNotice form={form} />
      <TextField
        control={form.control}
        name="note"
        kind="multiline"
        autoFocus
        label="Note to the customer"
        hint={`It appears on the ${kind}.`}
      />
    </Sheet>
  );
}
