import {
  awaitsPayment,
  awaitsSending,
  Document,
  documentTitle,
  payerName,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { useRow, useRows } from '../../../services/sync';
import { Button, Row, Sheet } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { sendLabel, SendSheet } from '../../sending';
import { Bill } from './Bill';
import { DocumentSummary } from './DocumentSummary';

/** A look at a document, and its next step, without leaving the list. */
export function QuickPanel({
  documentId,
  onClose,
}: {
  documentId: string;
  onClose: () => void;
}) {
  const navigation = useAppNavigation();
  const document = useRow(Document, documentId);
  const payer = useRows(
    rows => document && payerName(rows, document),
    [document],
  );
  const sendsFirst = useRows(
    rows =>
      !!document && document.totalCents > 0 && awaitsSending(rows, document),
    [document],
  );
  const takesPayments = useCan('takePayments');
  const [isSending, setIsSending] = useState(false);
  if (!document) return null;

  if (isSending) return <SendSheet document={document} onClose={onClose} />;

  const goTo = (screen: 'Document' | 'TakePayment') => () => {
    onClose();
    navigation.navigate(screen, { documentId });
  };
  const send = document.totalCents > 0 && {
    label: sendLabel(document),
    onPress: () => setIsSending(true),
  };
  const pay = takesPayments &&
    awaitsPayment(document) && {
      label: 'Take payment',
      onPress: goTo('TakePayment'),
    };
  const [main, lesser] = sendsFirst ? [send, pay] : [pay, send];

  return (
    <Sheet
      title={documentTitle(document)}
      subtitle={payer}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            variant={main ? 'secondary' : 'primary'}
            label={`Open ${document.kind}`}
            onPress={goTo('Document')}
          />
          {main && <Button grow {...main} />}
        </Row>
      }
    >
      <DocumentSummary document={document} />
      {lesser && <Button variant="secondary" {...lesser} />}
      <Bill document={document} />
    </Sheet>
  );
}
