import type { HandedInItem } from '@pilotlight/domain';
import {
  Card,
  IconTile,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { Particulars } from '../../history';

export function HandedInCard({
  item,
  when,
}: {
  item: HandedInItem;
  when: string;
}) {
  const { summary, particulars, takenCents, problem } = item;
  const isMoney = takenCents > 0;
  return (
    <Card accessibilityLabel={summary}>
      <Row gap="md" align="flex-start">
        <IconTile
          icon={isMoney ? 'cash-outline' : 'create-outline'}
          tone={isMoney ? 'success' : 'brand'}
          size={36}
        />
        <Stack grow gap="xs">
          <Text variant="strong">{summary}</Text>
          <Particulars of={particulars} />
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        </Stack>
      </Row>
      {!!problem && (
        <Notice tone="warning" title="Cannot be applied" message={problem} />
      )}
    </Card>
  );
}
