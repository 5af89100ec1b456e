import { Stack, Text } from '../../../shared/components';

export const copiesElsewhere =
  'Copies in your cloud file store, accounting service, card processor, phone line and mailbox, and files that someone has downloaded. Remove those yourself.';

/** What a deletion does and does not do, as paragraphs under their headings. */
export function Consequences({ of }: { of: Record<string, string> }) {
  return (
    <Stack gap="lg">
      {Object.entries(of).map(([heading, words]) => (
        <Stack key={heading} gap="xs">
          <Text variant="strong">{heading}</Text>
          <Text tone="muted">{words}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
