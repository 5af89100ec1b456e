import { readAlert } from '@pilotlight/domain';
import { save } from '../../../services/sync';
import {
  Badge,
  Button,
  Card,
  ListRow,
  ListScreen,
  Row,
  Text,
} from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import { useAlerts } from '../hooks/useAlerts';
import { topics, useOpenAlert } from '../hooks/useOpenAlert';

export default function AlertsScreen() {
  const alerts = useAlerts();
  const open = useOpenAlert();
  const formatInstant = useFormatInstant();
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
                {formatInstant(alert.at)}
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
