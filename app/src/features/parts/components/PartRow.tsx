import { formatMoney, needsReorder, type Part } from '@pilotlight/domain';
import { Badge, ListRow, type Action } from '../../../shared/components';
import { stockWords } from '../words';

export function StockWarning({ part }: { part: Part }) {
  if (part.needsRecount) return <Badge tone="accent" label="Recount" />;
  return (
    needsReorder(part) && (
      <Badge tone="warning" icon="alert-circle-outline" label="Reorder" />
    )
  );
}

interface Props {
  part: Part;
  /** Also says what the stock needs. */
  warns?: boolean;
  onPress: Action;
}

export function PartRow({ part, warns, onPress }: Props) {
  return (
    <ListRow
      title={part.name}
      subtitle={`${part.sku} · ${stockWords(part)}`}
      value={
        part.priceCents === null ? undefined : formatMoney(part.priceCents)
      }
      trailing={warns && <StockWarning part={part} />}
      chevron={false}
      onPress={onPress}
    />
  );
}
