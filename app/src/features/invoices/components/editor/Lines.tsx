import {
  cameFromRefund,
  deleteLine,
  lineName,
  whyLineIsFixed,
  type Document,
  type LineItem,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../../services/session';
import { currentRows, save } from '../../../../services/sync';
import { confirm, notify } from '../../../../shared/components';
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
  const sheetProps = { document, onClose: () => setSheet(null) };

  async function change(line: LineItem) {
    const objection = whyLineIsFixed(currentRows(), line);
    if (objection) notify(objection);
    else if (line.kind === 'charge') setEdited(line);
    else if (await mayRemove(line))
      await save(deleteLine.with({ id: line.id, ...mark }));
  }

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
      {sheet === 'prices' && <PricePicker {...sheetProps} />}
      {sheet === 'discount' && <DiscountSheet {...sheetProps} />}
    </>
  );
}
