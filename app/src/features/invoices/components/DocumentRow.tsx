import {
  Document,
  documentTitle,
  formatMoney,
  isOverdue,
  payerName,
} from '@pilotlight/domain';
import { useRows, useShop, useToday } from '../../../services/sync';
import { ListRow, Text, type Action } from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { timingOf } from '../words';
import { DocumentBadge } from './DocumentBadge';

interface Props {
  document: Document;
  onPress: Action;
  /** For a list of many customers' documents. */
  namesPayer?: boolean;
}

export function DocumentRow({ document, onPress, namesPayer }: Props) {
  const today = useToday();
  const timing = timingOf(document, useShop().timezone, today);
  const payer = useRows(rows => payerName(rows, document), [document]);
  const title =
    document.number === null
      ? `${documentTitle(document)} · Number pending`
      : documentTitle(document);
  return (
    <ListRow
      title={namesPayer ? payer : title}
      subtitle={namesPayer ? title : null}
      value={formatMoney(document.totalCents)}
      trailing={<DocumentBadge document={document} />}
      chevron={false}
      onPress={onPress}
    >
      <Text
        variant="caption"
        tone={isOverdue(document, today) ? 'danger' : 'muted'}
      >
        {timing}
        {document.status === 'PartiallyPaid' &&
          ` · ${formatMoney(document.balanceCents)} left`}
      </Text>
      <SyncBadge entity={Document} id={document.id} />
    </ListRow>
  );
}
