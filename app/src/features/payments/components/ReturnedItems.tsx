import { formatMoney, lineName, type LineItem } from '@pilotlight/domain';
import { Checkbox, NumberInput, Stack } from '../../../shared/components';
import type { ReturnedLines } from '../hooks/useRefundForm';

interface Props {
  returnable: readonly { line: LineItem; qty: number }[];
  value: ReturnedLines;
  onChange: (returned: ReturnedLines) => void;
}

export function ReturnedItems({ returnable, value, onChange }: Props) {
  return (
    <Stack gap="xs">
      {returnable.map(({ line, qty: most }) => {
        const chosen = value.find(({ lineId }) => lineId === line.id);
        const others = value.filter(other => other !== chosen);
        const setQty = (qty: number | null) =>
          onChange([...others, { lineId: line.id, qty }]);
        return (
          <Stack key={line.id} gap="xs">
            <Checkbox
              label={lineName(line)}
              hint={
                most === 1
                  ? formatMoney(line.unitCents)
                  : `${most} × ${formatMoney(line.unitCents)}`
              }
              value={!!chosen}
              onChange={isTicked =>
                isTicked ? setQty(most) : onChange(others)
              }
            />
            {chosen && most !== 1 && (
              <NumberInput
                label="How many"
                value={chosen.qty}
                error={
                  chosen.qty && chosen.qty > 0 && chosen.qty <= most
                    ? undefined
                    : `Enter up to ${most}.`
                }
                onChange={setQty}
              />
            )}
          </Stack>
        );
      })}
    </Stack>
  );
}
