import type { Lookalike } from '@pilotlight/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRows } from '../../../services/sync';
import { Badge, Card, Row, Stack, Text } from '../../../shared/components';
import { space } from '../../../theme';
import { contactLines } from './CustomerRow';

export const mostLookalikesShown = 2;

/** A customer who may be the same person, with why. The children are its buttons. */
export function LookalikeCard({
  customer,
  shares,
  children,
}: Lookalike & { children: ReactNode }) {
  const lines = useRows(rows => contactLines(rows, customer), [customer]);
  return (
    <Card gap="sm" style={styles.card}>
      <Stack gap="xxs">
        <Text variant="strong">{customer.name}</Text>
        {lines.length > 0 && (
          <Text variant="caption" tone="muted">
            {lines.join('\n')}
          </Text>
        )}
      </Stack>
      <Row wrap gap="xs">
        {shares.map(detail => (
          <Badge key={detail} tone="warning" label={`Same ${detail}`} />
        ))}
        {customer.archived && <Badge label="Archived" />}
      </Row>
      <Row wrap>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm, padding: space.md },
});
