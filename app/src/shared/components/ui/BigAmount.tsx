import { Text } from './Text';

/** The one figure that a screen is about. Its parent lays the two lines out. */
export function BigAmount({
  label,
  amount,
}: {
  label: string;
  amount: string;
}) {
  return (
    <>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="display" numeric>
        {amount}
      </Text>
    </>
  );
}
