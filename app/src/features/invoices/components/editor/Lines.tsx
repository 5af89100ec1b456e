import {
  addLine,
  cameFromRefund,
  deleteLine,
  lineForPart,
  lineName,
  whyLineIsFixed,
  type Document,
  type LineItem,
  type Part,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../../services/session';
import { currentRows, newId, save } from '../../../../services/sync';
import { confirm, notify } from '../../../../shared/components';
import { TakePartSheet } from '../../../parts';
import { useEditing } from '../../hooks/useEditing';
import { Bill } from '../Bill';
import { DiscountSheet } from '../sheets/DiscountSheet';
import { LineSheet } from '../sheets/LineSheet';
import { PricePicker } from '../sheets/PricePicker';
import { AddLines, type LinesSheet } from './AddLines';

const mayRemove = (line: LineItem) =>
  confirm({
    title: 'Remove this line?',
    message: `Without “${lineName(line)}”, the total goes back up.`,
    confirmLabel: 'Remove line',
    tone: 'danger',
    icon: 'trash-outline',
  });

export function Lines({ document }: { document: Document }) {
  const { mayEdit, mayReprice, mark } = useEditing(document);
  const refunds = useCan('refund');
  const [sheet, setSheet] = useState<LinesSheet | null>(null);
  const [edited, setEdited] = useState<LineItem | null>(null);
  const [unlistedPart, setUnlistedPart] = useState<string | null>(null);
  const sheetProps = { document, onClose: () => setSheet(null) };

  async function change(line: LineItem) {
    const objection = whyLineIsFixed(currentRows(), line);
    if (objection) notify(objection);
    else if (line.kind === 'charge') setEdited(line);
    else if (await mayRemove(line))
      await save(deleteLine.with({ id: line.id, ...mark }));
  }

  const billPart = (part: Part, qty: number) =>
    save(
      addLine.with({
        id: newId(),
        documentId: document.id,
        ...lineForPart(part),
        qty,
        ...mark,
      }),
    );

  function actionFor(line: LineItem) {
    if (line.kind === 'discount')
      return mayReprice ? () => setSheet('discount') : undefined;
    return mayEdit && (refunds || !cameFromRefund(line))
      ? () => change(line)
      : undefined;
  }

  return (
    <>
      <Bill document={document} actionFor={actionFor} />
      {mayEdit && <AddLines document={document} onOpen={setSheet} />}
      {edited && (
        <LineSheet
          document={document}
          line={edited}
          onClose={() => setEdited(null)}
        />
      )}
      {sheet === 'line' && <LineSheet {...sheetProps} />}
      {sheet === 'part' && (
        <TakePartSheet
          jobId={document.jobId}
          isEstimate={document.kind === 'estimate'}
          submitLabel={`Add to ${document.kind}`}
          onTake={billPart}
          onUnlisted={name => {
            setSheet(null);
            setUnlistedPart(name);
          }}
          onClose={sheetProps.onClose}
        />
      )}
      {unlistedPart !== null && (
        <LineSheet
          document={document}
          start={{ category: 'part', description: unlistedPart }}
          onClose={() => setUnlistedPart(null)}
        />
      )}
      {sheet === 'prices' && <PricePicker {...sheetProps} />}
      {sheet === 'discount' && <DiscountSheet {...sheetProps} />}
    </>
  );
}
