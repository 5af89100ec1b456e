import {
  awaitsAnswer,
  awaitsPayment,
  can,
  editDocument,
  invoiceIdFor,
  LineItem,
  reissue,
  startDocument,
  type Document,
  type Intent,
} from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { currentRows, newId, save, useRows } from '../../../services/sync';
import type { Action, IconName } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Tone } from '../../../theme';
import { useEditing } from './useEditing';
import { useOpenDocument } from './useStartDocument';

export type DocumentSheet = 'more' | 'send' | 'accept' | 'void';

export interface DocumentStep {
  label: string;
  icon: IconName;
  hint?: string;
  tone?: Tone;
  onPress: Action;
}

const offered = (
  ...steps: (DocumentStep & { when: boolean })[]
): DocumentStep[] => steps.filter(step => step.when);

/** The one thing to do next with a document, and all else that this person can do with it. */
export function useDocumentSteps(
  document: Document,
  openSheet: (sheet: DocumentSheet) => void,
) {
  const { id, kind, status } = document;
  const person = usePerson();
  const navigation = useAppNavigation();
  const open = useOpenDocument();
  const { mayEdit, mayVoid } = useEditing(document);
  const hasLines = useRows(
    rows => rows.where(LineItem, 'documentId', id).length > 0,
    [id],
  );
  const isEstimate = kind === 'estimate';
  const mayIssue = mayEdit && hasLines && status === 'Draft';
  const mayCopy = can(person, 'writeInvoices') && can(person, 'seeAllInvoices');
  const isPayable = can(person, 'takePayments') && awaitsPayment(document);

  const issue = () => save(editDocument.with({ id, status: 'Sent' }));
  const openNew = (intentsFor: (newId: string) => Intent[]) => async () => {
    const copyId = newId();
    await save(...intentsFor(copyId));
    open(copyId);
  };

  const [next] = offered(
    {
      when: isPayable,
      label: 'Take payment',
      icon: 'wallet-outline',
      onPress: () => navigation.navigate('TakePayment', { documentId: id }),
    },
    {
      when: isEstimate && mayEdit && hasLines,
      label: 'Accept estimate',
      icon: 'checkmark',
      onPress: () => openSheet('accept'),
    },
    {
      when: status === 'Accepted',
      label: 'Open its invoice',
      icon: 'receipt-outline',
      onPress: () => open(invoiceIdFor(id)),
    },
    {
      when: mayIssue,
      label: 'Finish invoice',
      icon: 'checkmark',
      onPress: issue,
    },
  );

  const others = offered(
    {
      when: mayIssue && isPayable,
      label: 'Leave unpaid for now',
      hint: 'Opens the invoice, so that it counts as owed',
      icon: 'time-outline',
      onPress: issue,
    },
    {
      when: mayIssue && isEstimate,
      label: 'Mark as sent',
      hint: 'You gave the price in person or by phone',
      icon: 'paper-plane-outline',
      onPress: issue,
    },
    {
      when: mayEdit && awaitsAnswer(document),
      label: 'Mark as declined',
      hint: 'It can still be accepted later',
      icon: 'close-outline',
      onPress: () => save(editDocument.with({ id, status: 'Declined' })),
    },
    {
      when: mayCopy && status === 'Void' && !isEstimate,
      label: 'Reissue',
      hint: 'A new invoice with these lines, and any money paid here',
      icon: 'refresh-outline',
      onPress: openNew(copyId => reissue(currentRows(), id, copyId)),
    },
    {
      when: mayCopy && hasLines && (status !== 'Void' || isEstimate),
      label: 'Make a copy',
      hint: 'A new draft with the same lines',
      icon: 'copy-outline',
      onPress: openNew(copyId => [
        startDocument.with({ id: copyId, kind, copyOfId: id }),
      ]),
    },
    {
      when: mayVoid,
      label: `Void ${kind}`,
      hint: 'Cancels it for good, and keeps its number',
      icon: 'ban-outline',
      tone: 'danger',
      onPress: () => openSheet('void'),
    },
  );

  return { next, others, canHandOver: hasLines };
}
