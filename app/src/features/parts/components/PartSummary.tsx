import {
  averageCostCents,
  formatMoney,
  openBackorders,
  Part,
  PartCostTotal,
  sumOf,
} from '@pilotlight/domain';
import { useRow, useRows } from '../../../services/sync';
import {
  Badge,
  Button,
  Card,
  KeyValue,
  Row,
  Text,
} from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { stockWords } from '../words';
import { StockWarning } from './PartRow';
import type { StockTask } from './StockSheet';

interface Props {
  part: Part;
  onStart: (task: StockTask) => void;
}

export function PartSummary({ part, onStart }: Props) {
  const { id, onHand, reorderAt, archived } = part;
  const costs = useRow(PartCostTotal, id);
  const awaited = useRows(
    rows =>
      sumOf(
        openBackorders(rows).filter(({ partId }) => partId === id),
        ({ qty }) => qty,
      ),
    [id],
  );
  return (
    <Card>
      <Row wrap>
        <Text variant="title">{stockWords(part)}</Text>
        <StockWarning part={part} />
        {awaited > 0 && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={`${awaited} on backorder`}
          />
        )}
        {archived && <Badge label="Archived" />}
        <SyncBadge entity={Part} id={id} />
      </Row>
      {part.priceCents !== null && (
        <KeyValue label="Selling price" value={formatMoney(part.priceCents)} />
      )}
      {costs && (
        <KeyValue label="Last cost" value={formatMoney(costs.lastCostCents)} />
      )}
      {costs && (
        <KeyValue
          label="Average cost"
          value={formatMoney(averageCostCents(costs))}
        />
      )}
      <KeyValue
        label="Reorder at"
        value={reorderAt > 0 ? `${reorderAt} left` : 'No warning'}
      />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label="Recount"
          onPress={() => onStart('recount')}
        />
        {onHand > 0 && (
          <Button
            compact
            variant="secondary"
            label="Return to supplier"
            onPress={() => onStart('return')}
          />
        )}
      </Row>
    </Card>
  );
}
