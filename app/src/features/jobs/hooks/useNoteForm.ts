import { addJobNote, jobNoteText, type Job } from '@pilotlight/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import * as z from 'zod';
import { newId, save } from '../../../services/sync';
import { useDraftForm, type Action } from '../../../shared/components';

const schema = z.object({ text: jobNoteText });

export function useNoteForm({ id: jobId, status }: Job) {
  const form = useDraftForm({
    schema,
    defaultValues: { text: '' },
    draftKey: `note/${jobId}`,
  });
  const add = form.submit(async ({ text }) => {
    await save(addJobNote.with({ id: newId(), jobId, text }));
    form.discardDraft();
  });

  async function addTyped() {
    if (form.getValues('text').trim()) await add();
  }

  // A job also moves on from its invoice, as when a part goes on backorder.
  const navigation = useNavigation();
  const lastStatus = useRef(status);
  useEffect(() => {
    if (lastStatus.current !== status && !navigation.isFocused())
      void addTyped();
    lastStatus.current = status;
  });

  /** People type what they found and go straight to the next step, so the step adds it. */
  const addedBefore = <Step extends { onPress: Action }>(step: Step): Step => ({
    ...step,
    async onPress() {
      await addTyped();
      return step.onPress();
    },
  });

  return { form, add, addedBefore };
}

export type NoteForm = ReturnType<typeof useNoteForm>;
