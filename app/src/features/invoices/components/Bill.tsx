import {
  factLine,
  formatMoney,
  lineCategoryLabels,
  lineCents,
  lineName,
  linesOf,
  taxLabel,
  totalsOf,
  type Document,
  type LineItem,
} from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import {
  AmountRow,
  Badge,
  Card,
  ListRow,
  Stack,
  type Action,
} from '../../../shared/components';

interface Props {
  document: Document;
  /** What pressing a line does, if anything. */
  actionFor?: (line: LineItem) => Action | undefined;
}

/** A document's lines and what they come to. Draws nothing while it has no lines. */
export function Bill({ document, actionFor }: Props) {
  const lines = useRows(rows => linesOf(rows, document.id), [document.id]);
  if (lines.length === 0) return null;
  return (
    <Card rows>
      {lines.map(line => (
        <ListRow
          key={line.id}
          wholeTitle
          title={lineName(line)}
          subtitle={detailsOf(line, document)}
          value={line.covered ? undefined : formatMoney(lineCents(line))}
          trailing={
            line.covered && (
              <Badge
                tone="info"
                icon="shield-checkmark-outline"
                label="Under warranty"
              />
            )
          }
          chevron={false}
          onPress={actionFor?.(line)}
        />
      ))}
      <Sums document={document} lines={lines} />
    </Card>
  );
}

function detailsOf(
  { category, description, qty, unitCents, taxable, covered }: LineItem,
  { taxRates, taxExempt }: Document,
) {
  return factLine(
    lineName({ description, category }) !== lineCategoryLabels[category] &&
      lineCategoryLabels[category],
    qty !== 1 && `${qty} × ${formatMoney(unitCents)}`,
    covered
      ? 'Not charged'
      : !taxable && !taxExempt && taxRates[category] > 0 && 'Not taxed',
  );
}

function Sums({
  document,
  lines,
}: {
  document: Document;
  lines: readonly LineItem[];
}) {
  const { subtotalCents, taxes, totalCents } = totalsOf(lines, document);
  const { paidCents, balanceCents, taxExempt } = document;
  return (
    <Stack padding="lg" gap="sm">
      <AmountRow label="Subtotal" cents={subtotalCents} />
      {taxes.map(tax => (
        <AmountRow
          key={tax.category}
          label={taxLabel(tax)}
          cents={tax.taxCents}
        />
      ))}
      {taxes.length === 0 && (
        <AmountRow label={taxExempt ? 'Tax (exempt)' : 'Tax'} cents={0} />
      )}
      <AmountRow total label="Total" cents={totalCents} />
      {paidCents > 0 && (
        <>
          <AmountRow label="Payments" cents={-paidCents} />
          <AmountRow
            total
            label={balanceCents < 0 ? 'Credit' : 'Balance'}
            cents={Math.abs(balanceCents)}
          />
        </>
      )}
    </Stack>
  );
}
