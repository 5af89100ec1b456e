import { roleLabels, User } from '@pilotlight/domain';
import {
  Avatar,
  Badge,
  Card,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { capacityOf } from '../words';

export function ProfileCard({ user }: { user: User }) {
  const capacity = user.active && capacityOf(user);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} size={52} />
        <Stack grow gap="xxs">
          <Text variant="heading">{user.name}</Text>
          <Text tone="muted" selectable>
            {user.email ?? 'Account deleted'}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Badge tone="brand" label={roleLabels[user.role]} />
        {!!capacity && <Badge icon="calendar-outline" label={capacity} />}
        <SyncBadge entity={User} id={user.id} />
      </Row>
    </Card>
  );
}
