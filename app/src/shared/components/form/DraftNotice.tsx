import { Notice } from '../ui/Notice';

interface Props {
  form: { restored: boolean; discardDraft: () => void };
}

/** Says why a form did not open empty, and offers to empty it. */
export function DraftNotice({ form }: Props) {
  if (!form.restored) return null;
  return (
    <Notice
      icon="time-outline"
      message="Picked up where you left off."
      action={{ label: 'Start over', onPress: form.discardDraft }}
    />
  );
}
