import {
  documentFields,
  editDocument,
  notesOf,
  workHeadings,
  type Document,
} from '@pilotlight/domain';
import * as z from 'zod';
import { save, useRows } from '../../../../services/sync';
import {
  Card,
  DraftNotice,
  ListRow,
  Sheet,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../../shared/components';
import { useEditing } from '../../hooks/useEditing';

const schema = z.object({ note: documentFields.note });

const mostOffered = 3;

export function NoteSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const { id, jobId, kind, note } = document;
  const { mark } = useEditing(document);
  const form = useDraftForm({
    schema,
    defaultValues: { note },
    draftKey: `documentNote/${id}`,
  });
  const jobNotes = useRows(
    rows => (jobId ? notesOf(rows, jobId) : []),
    [jobId],
  );
  const typed = form.watch('note').trim();
  const unused = jobNotes
    .filter(({ text }) => !typed.includes(text))
    .slice(-mostOffered);
  const append = (text: string) =>
    form.setValue('note', `${typed}\n${text}`.trim(), { shouldDirty: true });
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
      {unused.length > 0 && (
        <Card rows>
          {unused.map(jobNote => (
            <ListRow
              key={jobNote.id}
              icon="copy-outline"
              title="Copy from the job’s notes"
              subtitle={jobNote.text}
              chevron={false}
              onPress={() => append(jobNote.text)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
