import {
  addJobNote,
  JobNote,
  jobNoteText,
  mayWorkOn,
  Visit,
  type Job,
} from '@pilotlight/domain';
import * as z from 'zod';
import { usePerson } from '../../../services/session';
import { newId, save, useRows } from '../../../services/sync';
import {
  Card,
  Section,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { Timeline } from './Timeline';

const schema = z.object({ text: jobNoteText });

export function JobNotes({ job }: { job: Job }) {
  const mayAdd = mayWorkOn(usePerson(), job);
  const isBlank = useRows(
    rows =>
      rows.where(JobNote, 'jobId', job.id).length +
        rows.where(Visit, 'jobId', job.id).length ===
      0,
    [job.id],
  );
  if (isBlank && !mayAdd) return null;
  return (
    <Section title="Notes">
      <Card>
        <Timeline jobId={job.id} />
        {mayAdd && <NoteForm jobId={job.id} />}
      </Card>
    </Section>
  );
}

function NoteForm({ jobId }: { jobId: string }) {
  const form = useDraftForm({
    schema,
    defaultValues: { text: '' },
    draftKey: `note/${jobId}`,
  });
  const add = form.submit(async ({ text }) => {
    await save(addJobNote.with({ id: newId(), jobId, text }));
    form.discardDraft();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label="New note"
        hideLabel
        kind="multiline"
        placeholder="What you found, and what you did"
      />
      {!!form.watch('text').trim() && (
        <SubmitButton
          form={form}
          compact
          variant="secondary"
          icon="add"
          label="Add note"
          onPress={add}
        />
      )}
    </>
  );
}
