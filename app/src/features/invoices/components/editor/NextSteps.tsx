import type { Document } from '@pilotlight/domain';
import { Button, Row, Stack, Text } from '../../../../shared/components';
import type { DocumentStep } from '../../hooks/useDocumentSteps';
import { headlineOf } from '../../words';

/** The running total and the next step, both under the thumb however long the bill grows. */
export function NextSteps({
  document,
  next,
}: {
  document: Document;
  next: DocumentStep;
}) {
  const { label, amount } = headlineOf(document);
  return (
    <Row wrap gap="lg">
      <Stack gap="none">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="heading" numeric>
          {amount}
        </Text>
      </Stack>
      <Button grow label={next.label} icon={next.icon} onPress={next.onPress} />
    </Row>
  );
}
