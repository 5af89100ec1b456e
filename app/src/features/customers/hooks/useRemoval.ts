import {
  deleteCustomer,
  editCustomer,
  Refusal,
  rulebook,
  type Customer,
  type Intent,
  type Person,
} from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { currentRows, newId, now, save } from '../../../services/sync';
import { confirm, notify } from '../../../shared/components';

/** Tries the rules without saving, so that nobody confirms a deletion only to have it refused. */
function refusalOf(intent: Intent, actor: Person): Refusal | undefined {
  try {
    rulebook.judge(rulebook.check(intent, actor), currentRows(), {
      id: newId(),
      actor,
      at: now(),
      onServer: false,
    });
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function askAndDelete(
  intent: Intent,
  name: string,
  message: string,
): Promise<boolean> {
  const sure = await confirm({
    title: `Delete ${name}?`,
    message,
    confirmLabel: 'Delete',
    tone: 'danger',
    icon: 'trash-outline',
  });
  if (!sure) return false;
  await save(intent);
  notify(`Deleted ${name}`);
  return true;
}

/** Deletes an address or an appliance, and tells whether it is gone. */
export function useDeletion() {
  const person = usePerson();
  return async (intent: Intent, name: string) => {
    const refusal = refusalOf(intent, person);
    if (refusal) throw refusal;
    return askAndDelete(intent, name, 'This cannot be undone.');
  };
}

export function useCustomerRemoval({ id, name, archived }: Customer) {
  const person = usePerson();
  const restore = () => save(editCustomer.with({ id, archived: false }));

  async function archive() {
    await save(editCustomer.with({ id, archived: true }));
    notify(`Archived ${name}`, { label: 'Undo', onPress: restore });
  }

  async function remove(): Promise<boolean> {
    const deletion = deleteCustomer.with({ id });
    const refusal = refusalOf(deletion, person);
    if (!refusal)
      return askAndDelete(
        deletion,
        name,
        'Their addresses, appliances and jobs go too, with every note and photo. This cannot be undone.',
      );
    const title = `${name} cannot be deleted`;
    const confirmLabel = archived ? 'Keep archived' : 'Archive instead';
    const agrees = await confirm({
      title,
      message: refusal.message,
      confirmLabel,
      tone: 'warning',
      icon: 'archive-outline',
    });
    if (agrees && !archived) await archive();
    return false;
  }

  return { archive, restore, remove };
}
