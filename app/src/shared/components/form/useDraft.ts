import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { drafts } from '../../../services/storage';
import { notifyError } from '../feedback/notify';

const isSecret = /password|secret|token/i;

const withoutSecrets = (values: FieldValues): unknown =>
  JSON.parse(
    JSON.stringify(values, (key, value) =>
      isSecret.test(key) ? undefined : value,
    ),
  );

/** Stores a form's values as they change, and brings them back when it reopens. */
export function useDraft<Values extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  key: string | undefined,
) {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    if (key === undefined) return;
    let untouched = true;

    drafts.read(key).then(draft => {
      if (!untouched || !draft || typeof draft !== 'object') return;
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
      setRestored(true);
    }, notifyError);

    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name, values, defaultValues }) {
        // A change with no name is a reset, not something typed.
        if (!name) return;
        untouched = false;
        // Only what differs, so that an old draft cannot undo a colleague's later edit.
        const changed = Object.entries(values).filter(
          ([field, value]) =>
            JSON.stringify(value) !== JSON.stringify(defaultValues?.[field]),
        );
        const stored =
          changed.length > 0
            ? drafts.write(key, withoutSecrets(Object.fromEntries(changed)))
            : drafts.clear(key);
        stored.catch(notifyError);
      },
    });

    return () => {
      untouched = false;
      unsubscribe();
    };
  }, [key, getValues, reset, subscribe]);

  function forget() {
    setRestored(false);
    if (key !== undefined) drafts.clear(key).catch(notifyError);
  }

  return { restored, forget };
}
