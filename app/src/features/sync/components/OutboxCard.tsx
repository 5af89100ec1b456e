import {
  canDiscard,
  discardRefused,
  retryRefused,
  type OutboxEntry,
} from '../../../services/sync';
import {
  Button,
  Card,
  confirm,
  IconTile,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import { useOpenAffected } from '../hooks/useOpenAffected';

export function OutboxCard({ entry }: { entry: OutboxEntry }) {
  const { item, summary, refusal } = entry;
  const formatInstant = useFormatInstant();
  const when = formatInstant(item.updatedAt);
  return (
    <Card accessibilityLabel={summary}>
      <Row gap="md">
        <IconTile
          icon={refusal ? 'close-circle-outline' : 'cloud-upload-outline'}
          tone={refusal ? 'danger' : 'warning'}
        />
        <Stack grow gap="xxs">
          <Text variant="strong">{summary}</Text>
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        </Stack>
      </Row>
      {refusal && (
        <>
          <Notice tone="danger" message={refusal.message} />
          <Remedies entry={entry} />
        </>
      )}
    </Card>
  );
}

function Remedies({ entry }: { entry: OutboxEntry }) {
  const { item, summary } = entry;
  const open = useOpenAffected(item);

  async function discard() {
    const sure = await confirm({
      title: 'Discard this change?',
      message: `“${summary}” will never reach the shop.`,
      confirmLabel: 'Discard change',
      tone: 'danger',
      icon: 'trash-outline',
    });
    if (sure) await discardRefused(item.id);
  }

  return (
    <>
      {!canDiscard(entry) && (
        <Text variant="caption" tone="muted">
          Money changed hands, so this cannot be discarded. Show it to the
          office, then retry.
        </Text>
      )}
      <Row wrap justify="flex-end">
        {canDiscard(entry) && (
          <Button
            compact
            variant="quietDanger"
            label="Discard"
            onPress={discard}
          />
        )}
        {open && (
          <Button compact variant="quiet" label="Open to fix" onPress={open} />
        )}
        <Button
          compact
          variant="secondary"
          label="Retry"
          onPress={() => retryRefused(item.id)}
        />
      </Row>
    </>
  );
}
