import { formatInstant, readAlert } from '@pilotlight/domain';
import { save, useShop, useToday } from '../../../services/sync';
import {
  Badge,
  Button,
  Card,
  ListRow,
  ListScreen,
  Row,
  Text,
} from '../../../shared/components';
import { useAlerts } from '../hooks/useAlerts';
import { topics, useOpenAlert } from '../hooks/useOpenAlert';

export default function AlertsScreen() {
  const alerts = useAlerts();
  const open = useOpenAlert();
  const { timezone } = useShop();
  const today = useToday();
  const unread = alerts.filter(alert => alert.unread);

  return (
    <ListScreen
      title="Alerts"
      actions={
        unread.length > 0 && (
          <Button
            compact
            variant="quiet"
            label="Mark all read"
            onPress={() =>
              save(
                ...unread.map(({ id }) => readAlert.with({ id, read: true })),
              )
            }
          />
        )
      }
      items={[...unread, ...alerts.filter(alert => !alert.unread)]}
      groupOf={alert => (alert.unread ? 'Unread' : 'Read')}
      renderItem={alert => (
        <Card rows>
          <ListRow
            icon={topics[alert.topic].icon}
            tone={alert.unread ? 'brand' : 'neutral'}
            title={alert.title}
            subtitle={alert.body}
            onPress={() => open(alert)}
          >
            <Row wrap>
              <Text variant="caption" tone="muted">
                {formatInstant(alert.at, timezone, today)}
              </Text>
              {alert.unread && alert.urgent && (
                <Badge tone="warning" label="Urgent" />
              )}
            </Row>
          </ListRow>
        </Card>
      )}
      empty={{
        icon: 'notifications-outline',
        title: 'No alerts',
        message: 'Anything that needs your attention will wait for you here.',
      }}
    />
  );
}
