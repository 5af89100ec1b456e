import { type SignedInDevice } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { accountApi } from '../../../services/api/account.api';
import {
  Badge,
  Button,
  Card,
  confirm,
  ListRow,
  messageOf,
  OfflineNotice,
  Section,
  Skeleton,
} from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import { signInsKey } from '../hooks/useInvitations';

const nameOf = (device: SignedInDevice) => device.name || 'Unnamed device';

const isHandheld = ({ name }: SignedInDevice) =>
  /iphone|ipad|android/i.test(name);

export function Devices({
  userId,
  isDeactivated,
}: {
  userId: string;
  isDeactivated?: boolean;
}) {
  const formatInstant = useFormatInstant();
  const { data, error, refetch } = useQuery({
    queryKey: [signInsKey, 'devices', userId],
    queryFn: ({ signal }) => accountApi.devices(userId, signal),
  });
  if (isDeactivated && !data?.devices.length) return null;

  async function signOut(device: SignedInDevice) {
    const sure = await confirm({
      title: `Sign out ${nameOf(device)}?`,
      message: isDeactivated
        ? 'It will no longer be able to hand in unsent work.'
        : 'It loses access now, and clears the shop’s data as soon as it has signal. Unsent work stays on it. If someone may know the password, change that too.',
      confirmLabel: 'Sign out device',
      tone: 'danger',
      icon: 'log-out-outline',
    });
    if (sure) await accountApi.signOutDevice(device.id).finally(refetch);
  }

  return (
    <Section
      title={isDeactivated ? 'Devices not heard from' : 'Signed-in devices'}
      hint={
        isDeactivated
          ? 'They can read nothing more, but may hand in unsent work.'
          : undefined
      }
    >
      {!!error && (
        <OfflineNotice
          message={messageOf(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {!data && !error && <Skeleton rows={1} />}
      {data && (
        <Card rows>
          {data.devices.length === 0 && (
            <ListRow
              icon="phone-portrait-outline"
              tone="neutral"
              title="Not signed in anywhere"
            />
          )}
          {data.devices.map(device => (
            <ListRow
              key={device.id}
              icon={
                isHandheld(device)
                  ? 'phone-portrait-outline'
                  : 'desktop-outline'
              }
              tone="info"
              title={nameOf(device)}
              subtitle={`Last sync: ${formatInstant(device.lastSyncAt)}`}
              trailing={
                device.isCurrent && <Badge tone="success" label="This one" />
              }
              actions={
                !device.isCurrent && (
                  <Button
                    compact
                    variant="quietDanger"
                    label="Sign out"
                    accessibilityLabel={`Sign out ${nameOf(device)}`}
                    onPress={() => signOut(device)}
                  />
                )
              }
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
