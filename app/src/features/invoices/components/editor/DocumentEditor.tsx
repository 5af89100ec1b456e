import { documentTitle, payerName, type Document } from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../../services/sync';
import {
  Columns,
  IconButton,
  Screen,
  Stack,
} from '../../../../shared/components';
import { SaleDetails } from '../../../counter';
import { HistoryLink } from '../../../history';
import { PaymentHistory } from '../../../payments';
import { SendSheet } from '../../../sending';
import { InvoiceClaims } from '../../../warranty';
import {
  useDocumentSteps,
  type DocumentSheet,
} from '../../hooks/useDocumentSteps';
import { DocumentSummary } from '../DocumentSummary';
import { AcceptEstimateSheet } from '../sheets/AcceptEstimateSheet';
import { MoreSheet } from '../sheets/MoreSheet';
import { VoidSheet } from '../sheets/VoidSheet';
import { Details } from './Details';
import { Lines } from './Lines';
import { NextSteps } from './NextSteps';
import { DocumentNotices } from './DocumentNotices';

export function DocumentEditor({ document }: { document: Document }) {
  const payer = useRows(rows => payerName(rows, document), [document]);
  const [sheet, setSheet] = useState<DocumentSheet | null>(null);
  const { next, others, canHandOver } = useDocumentSteps(document, setSheet);
  const close = () => setSheet(null);

  return (
    <Screen
      title={documentTitle(document)}
      subtitle={payer}
      width="wide"
      actions={
        others.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setSheet('more')}
          />
        )
      }
      footer={
        (next || canHandOver) && (
          <NextSteps
            document={document}
            next={next}
            onSend={() => setSheet('send')}
          />
        )
      }
    >
      <Columns minWidth={360} gap="xl">
        <Stack gap="lg">
          <DocumentSummary document={document} />
          <DocumentNotices document={document} />
          <Lines document={document} />
        </Stack>
        <Stack gap="lg">
          <PaymentHistory documentId={document.id} />
          <SaleDetails documentId={document.id} />
          <InvoiceClaims documentId={document.id} />
          <Details document={document} />
          <HistoryLink recordId={document.id} />
        </Stack>
      </Columns>
      {sheet === 'more' && (
        <MoreSheet
          title={documentTitle(document)}
          steps={others}
          onClose={close}
        />
      )}
      {sheet === 'send' && <SendSheet document={document} onClose={close} />}
      {sheet === 'accept' && (
        <AcceptEstimateSheet estimate={document} onClose={close} />
      )}
      {sheet === 'void' && <VoidSheet document={document} onClose={close} />}
    </Screen>
  );
}
