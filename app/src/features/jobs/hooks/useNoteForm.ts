import { addJobNote, jobNoteText } from '@pilotlight/domain';
import * as z from 'zod';
import { newId, save } from '../../../services/sync';
import { useDraftForm, type Action } from '../../../shared/components';

const schema = z.object({ text: jobNoteText });

export function useNoteForm(jobId: string) {
  const form = useDraftForm({
    schema,
    defaultValues: { text: '' },
    draftKey: `note/${jobId}`,
  });
  const add = form.submit(async ({ text }) => {
    await save(addJobNote.with({ id: newId(), jobId, text }));
    form.discardDraft();
  });

  /** People type what they found and go straight to the next step, so the step adds it. */
  const addedBefore = <Step extends { onPress: Action }>(step: Step): Step => ({
    ...step,
    async onPress() {
      if (form.getValues('text').trim()) {
        await add();
      }
      return step.onPress();
    },
  });

  return { form, add, addedBefore };
}

export type NoteForm = ReturnType<typeof useNoteForm>;
