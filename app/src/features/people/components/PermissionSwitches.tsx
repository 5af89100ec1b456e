import {
  can,
  defaultPermissions,
  editPerson,
  grantOf,
  permissionGroups,
  permissionHelp,
  permissions,
  permissionTable,
  roleLabels,
  unusualPermissions,
  withSwitch,
  type Permission,
  type User,
} from '@pilotlight/domain';
import { save } from '../../../services/sync';
import {
  Badge,
  Card,
  Icon,
  notify,
  Row,
  Section,
  Stack,
  Text,
  Toggle,
} from '../../../shared/components';

export function PermissionSwitches({ user }: { user: User }) {
  const { id, role } = user;
  const unusual = unusualPermissions(user);
  const grant = (wanted: Permission[]) =>
    save(editPerson.with({ id, permissions: wanted }));

  async function flip(permission: Permission, isOn: boolean) {
    const wanted = withSwitch(user.permissions, permission, isOn);
    await grant(wanted);
    const followed = permissions
      .filter(
        other =>
          other !== permission && wanted.includes(other) !== can(user, other),
      )
      .map(other => `“${permissionTable[other].label}”`);
    if (followed.length > 0)
      notify(`Also switched ${isOn ? 'on' : 'off'} ${followed.join(', ')}.`);
  }

  async function reset() {
    await grant(defaultPermissions(role));
    notify('Back to the role’s usual permissions.', {
      label: 'Undo',
      onPress: () => grant(user.permissions),
    });
  }

  return (
    <Section
      title="Permissions"
      hint="A change takes effect as soon as it syncs."
      action={
        unusual.length > 0
          ? {
              label: 'Reset',
              accessibilityLabel: 'Reset to the role’s permissions',
              onPress: reset,
            }
          : undefined
      }
    >
      {permissionGroups.map(group => {
        const members = permissions.filter(
          one => permissionHelp[one].group === group,
        );
        const barred = members.filter(one => grantOf(role, one) === 'never');
        return (
          <Card key={group} accessibilityLabel={group}>
            <Text variant="label" tone="brand">
              {group}
            </Text>
            {members
              .filter(one => !barred.includes(one))
              .map(one => (
                <Stack key={one} gap="xs">
                  <Toggle
                    label={permissionTable[one].label}
                    hint={permissionHelp[one].hint}
                    value={can(user, one)}
                    onChange={isOn => flip(one, isOn)}
                  />
                  {unusual.includes(one) && (
                    <Badge
                      tone="accent"
                      label={`Usually ${can(user, one) ? 'off' : 'on'} for this role`}
                    />
                  )}
                </Stack>
              ))}
            {barred.map(one => (
              <Row key={one} gap="md">
                <Stack grow gap="xxs">
                  <Text tone="muted">{permissionTable[one].label}</Text>
                </Stack>
                <Text variant="label" tone="muted">
                  Never
                </Text>
                <Icon
                  name="lock-closed"
                  size={16}
                  tone="muted"
                  label={`for the ${roleLabels[role]} role`}
                />
              </Row>
            ))}
          </Card>
        );
      })}
    </Section>
  );
}
