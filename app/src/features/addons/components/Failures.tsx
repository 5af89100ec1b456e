import {
  dismissFailure,
  Failure,
  groupedBy,
  retryFailure,
  sortedBy,
} from '@pilotlight/domain';
import { save, useRows } from '../../../services/sync';
import {
  Button,
  Card,
  confirm,
  Row,
  Section,
  Stack,
  Text,
} from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';

/** An outage fails many of a kind at once, so they are shown and retried by kind. */
export function Failures() {
  const kinds = useRows(
    rows => [
      ...groupedBy(
        sortedBy(rows.all(Failure), ({ at }) => at),
        ({ task }) => task,
      ),
    ],
    [],
  );
  if (kinds.length === 0) return null;
  return (
    <Section title="Not delivered" hint="Fix the cause, then retry.">
      {kinds.map(([task, failures]) => (
        <FailureCard key={task} failures={failures} />
      ))}
    </Section>
  );
}

function FailureCard({ failures }: { failures: Failure[] }) {
  const formatInstant = useFormatInstant();
  const latest = failures.at(-1);
  const idle = failures.filter(({ retrying }) => !retrying);
  if (!latest) return null;

  async function dismiss() {
    const isSure = await confirm({
      title: 'Give up on sending?',
      message: 'Your own records are not affected.',
      confirmLabel: 'Give up',
      tone: 'danger',
    });
    if (isSure)
      await save(...failures.map(({ id }) => dismissFailure.with({ id })));
  }

  return (
    <Card accessibilityLabel={latest.summary}>
      <Stack gap="xxs">
        <Text variant="strong">
          {latest.summary}
          {failures.length > 1 && `, and ${failures.length - 1} more`}
        </Text>
        <Text tone="danger">{latest.problem}</Text>
        <Text variant="caption" tone="muted">
          Last tried: {formatInstant(latest.at)}
        </Text>
      </Stack>
      <Row justify="flex-end">
        <Button compact variant="quiet" label="Give up" onPress={dismiss} />
        <Button
          compact
          label="Retry"
          busy={idle.length === 0}
          onPress={() =>
            save(
              ...idle.map(({ id }) =>
                retryFailure.with({ id, retrying: true }),
              ),
            )
          }
        />
      </Row>
    </Card>
  );
}
