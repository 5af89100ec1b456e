import { awaitsSending, type Document } from '@pilotlight/domain';
import { useRows } from '../../../../services/sync';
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
  const sendsFirst = useRows(rows => awaitsSending(rows, document), [document]);
  const send = { label: 'Send', onPress: onSend };
  const [lesser, main] = sendsFirst ? [next, send] : [send, next];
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
      {lesser && main ? (
        <>
          <Button
            variant="secondary"
            label={lesser.label}
            onPress={lesser.onPress}
          />
          <Button grow label={main.label} onPress={main.onPress} />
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
