import {
  countOf,
  factLine,
  roleLabels,
  unusualPermissions,
  type PendingInvitation,
  type User,
} from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { Avatar, Badge, ListRow, Text } from '../../../shared/components';
import { capacityOf } from '../words';

export function PersonRow({
  user,
  invitation,
}: {
  user: User;
  invitation?: PendingInvitation;
}) {
  const isYou = usePerson().id === user.id;
  const unusual = user.active ? unusualPermissions(user).length : 0;
  return (
    <ListRow
      chevron
      leading={<Avatar name={user.name} />}
      title={isYou ? `${user.name} (you)` : user.name}
      subtitle={factLine(
        roleLabels[user.role],
        user.active && capacityOf(user),
      )}
      trailing={
        invitation &&
        (invitation.expiresAt ? (
          <Badge tone="info" label="Invited" />
        ) : (
          <Badge tone="warning" label="Expired" />
        ))
      }
    >
      {unusual > 0 && (
        <Text variant="label" tone="accent">
          {countOf(unusual, 'permission')} changed
        </Text>
      )}
    </ListRow>
  );
}
