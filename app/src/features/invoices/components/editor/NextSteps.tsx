import type { Document } from '@pilotlight/domain';
import { Button, Row, Stack, Text } from '../../../../shared/components';
import { sendLabel } from '../../../sending';
import type { DocumentStep } from '../../hooks/useDocumentSteps';
import { headlineOf } from '../../words';

/** The running total and the next step, both under the thumb however long the bill grows. */
export function NextSteps({
  document,
  next,
  onSend,
}: {
  document: Document;
  next: DocumentStep | undefined;
  onSend: () => void;
}) {
  const { label, amount } = headlineOf(document);
  return (
    <Row wrap gap="sm">
      <Stack gap="none">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="heading" numeric>
          {amount}
        </Text>
      </Stack>
      {next ? (
        <>
          <Button variant="secondary" label="Send" onPress={onSend} />
          <Button grow label={next.label} onPress={next.onPress} />
        </>
      ) : (
        <Button
          grow
          label={sendLabel(document)}
          icon="paper-plane-outline"
          onPress={onSend}
        />
      )}
    </Row>
  );
}
