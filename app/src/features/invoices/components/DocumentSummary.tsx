import { Document, isOverdue } from '@pilotlight/domain';
import { useShop, useToday } from '../../../services/sync';
import { BigAmount, Card, Row, Stack, Text } from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { headlineOf, timingOf } from '../words';
import { DocumentBadge } from './DocumentBadge';

export function DocumentSummary({ document }: { document: Document }) {
  const today = useToday();
  const timing = timingOf(document, useShop().timezone, today);
  const { label, amount } = headlineOf(document);
  return (
    <Card accessibilityLabel="Summary">
      <Row wrap align="flex-start" justify="space-between">
        <Stack gap="xxs">
          <BigAmount label={label} amount={amount} />
          <Text
            variant="caption"
            tone={isOverdue(document, today) ? 'danger' : 'muted'}
          >
            {document.number === null ? 'Number pending' : timing}
          </Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <DocumentBadge document={document} />
          <SyncBadge entity={Document} id={document.id} />
        </Stack>
      </Row>
    </Card>
  );
}
