import { JobNote, mayWorkOn, Visit, type Job } from '@pilotlight/domain';
import { useWatch } from 'react-hook-form';
import { usePerson } from '../../../services/session';
import { useRows } from '../../../services/sync';
import {
  Card,
  Section,
  SubmitButton,
  TextField,
} from '../../../shared/components';
import type { NoteForm } from '../hooks/useNoteForm';
import { Timeline } from './Timeline';

export function JobNotes({ job, note }: { job: Job; note: NoteForm }) {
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
        {mayAdd && <NewNote {...note} />}
      </Card>
    </Section>
  );
}

function NewNote({ form, add }: NoteForm) {
  const typed = useWatch({ control: form.control, name: 'text' });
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
      {!!typed.trim() && (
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
