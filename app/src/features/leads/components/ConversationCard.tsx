import {
  Badge,
  Card,
  Row,
  Text,
  type Action,
} from '../../../shared/components';
import type { ConversationSummary } from '../hooks/useConversations';
import { When } from './When';

interface Props {
  conversation: ConversationSummary;
  selected: boolean;
  onPress: Action;
}

function previewOf(last: ConversationSummary['last']): string {
  if (!last) return 'No texts';
  if (last.status === 'missedCall') return 'Missed call';
  return last.status === 'received' ? last.body : `You: ${last.body}`;
}

export function ConversationCard({
  conversation: { name, unread, last, lastAt, optedOutBy },
  selected,
  onPress,
}: Props) {
  return (
    <Card gap="xs" selected={selected} onPress={onPress}>
      <Row>
        <Text grow variant="heading" numberOfLines={1}>
          {name}
        </Text>
        {unread > 0 && <Badge solid tone="brand" label={`${unread} unread`} />}
      </Row>
      <Text tone={unread > 0 ? 'default' : 'muted'} numberOfLines={2}>
        {previewOf(last)}
      </Text>
      <Row wrap>
        {last?.status === 'failed' && (
          <Badge tone="danger" icon="alert-circle" label="Not sent" />
        )}
        {optedOutBy && <Badge icon="ban-outline" label="Opted out" />}
        <When at={lastAt} />
      </Row>
    </Card>
  );
}
