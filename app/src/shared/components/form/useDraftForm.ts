import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';
import { messageOf } from '../../utils/messageOf';
import { notifyError } from '../feedback/notify';
import type { FormOutcome } from './SubmitButton';
import { useDraft } from './useDraft';

interface Options<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Keeps what is typed, passwords and secrets aside, until it is saved. */
  draftKey?: string;
}

export interface DraftForm<Values extends FieldValues, Output = Values>
  extends UseFormReturn<Values, unknown, Output>, FormOutcome {
  /** Makes the action that checks the form, saves it and shows any refusal. */
  submit: (save: (values: Output) => unknown) => () => Promise<void>;
  /** The form opened with what was typed before. */
  restored: boolean;
  /** Returns to the default values and forgets the draft. */
  discardDraft: () => void;
}

/** The form of a schema, for a component that is handed one. */
export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = DraftForm<
  z.input<Schema>,
  z.output<Schema>
>;

const withFieldErrors = z.object({ fields: z.record(z.string(), z.string()) });

const checkTheFields = 'Check the fields marked in red.';

export function useDraftForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  draftKey,
}: Options<Values, Output>): DraftForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, {
      error: issue => ((issue.input ?? '') === '' ? 'Required.' : undefined),
    }),
    defaultValues,
  });
  const draft = useDraft(form, draftKey);
  const [refusal, setRefusal] = useState<string>();
  const problemViews = useRef(0);
  const saving = useRef(false);
  const { errors, isSubmitting } = form.formState;
  const { subscribe, getFieldState, trigger } = form;

  // An error goes as soon as it is put right, also before the first submit.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const changed = name as FieldPath<Values> | undefined;
          if (changed && getFieldState(changed).invalid) void trigger(changed);
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  function showRefusal(error: unknown) {
    const faults = Object.entries(
      withFieldErrors.safeParse(error).data?.fields ?? {},
    );
    const ours = faults.filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of ours) {
      form.setError(
        name as FieldPath<Values>,
        { message },
        { shouldFocus: true },
      );
    }
    // A message that covers several fields lists them by their names in code.
    const message =
      faults.length > 0
        ? faults.map(([, fault]) => fault).join(' ')
        : messageOf(error);
    setRefusal(message);
    if (problemViews.current === 0) notifyError(message);
  }

  const submit = (save: (values: Output) => unknown) => async () => {
    if (saving.current) return;
    saving.current = true;
    setRefusal(undefined);
    try {
      await form.handleSubmit(async values => {
        await save(values);
        draft.forget();
      })();
    } catch (error) {
      showRefusal(error);
    } finally {
      saving.current = false;
    }
  };

  return {
    ...form,
    submit,
    saving: isSubmitting,
    problem:
      refusal ?? (Object.keys(errors).length > 0 ? checkTheFields : undefined),
    problemViews,
    restored: draft.restored,
    discardDraft() {
      form.reset(defaultValues);
      draft.forget();
    },
  };
}
