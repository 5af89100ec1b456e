import { can, isEditable, type Document } from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useOnline } from '../../../services/sync';

/** What this person may do to a document. Spread `mark` into each edit. */
export function useEditing(document: Document) {
  const person = usePerson();
  const mayEdit = can(person, 'writeInvoices') && isEditable(document);
  return {
    mayEdit,
    mayReprice: mayEdit && can(person, 'changePrices'),
    mayVoid: can(person, 'voidInvoices') && isEditable(document),
    mark: useOnline() ? {} : { recordedOffline: true },
  };
}
