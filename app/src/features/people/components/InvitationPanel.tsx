import {
  firstName,
  invitationDays,
  invitationMessage,
  type Invitation,
  type User,
} from '@pilotlight/domain';
import { copyText } from '../../../services/device/clipboard';
import { composeEmail, composeText } from '../../../services/device/links';
import { useShop } from '../../../services/sync';
import {
  Button,
  Notice,
  notify,
  notifyError,
  QrCode,
  Row,
  Stack,
  Text,
} from '../../../shared/components';

export function InvitationPanel({
  user,
  invitation,
}: {
  user: User;
  invitation: Invitation;
}) {
  const { code, link, isMailed, mailProblem } = invitation;
  const { subject, text } = invitationMessage(
    { name: user.name, shopName: useShop().name },
    invitation,
  );

  async function copy() {
    if (await copyText(link)) notify('Link copied.');
    else notifyError('The link could not be copied. Give them the code.');
  }

  const through = (open: () => Promise<boolean>) => async () => {
    if (!(await open()))
      notifyError('This device has no app for that. Copy the link instead.');
  };

  const ways = [
    {
      icon: 'chatbubble-outline',
      label: 'Text',
      onPress: through(() => composeText('', text)),
    },
    {
      icon: 'mail-outline',
      label: 'Email',
      onPress: through(() => composeEmail(user.email ?? '', subject, text)),
    },
    { icon: 'copy-outline', label: 'Copy link', onPress: copy },
  ] as const;

  return (
    <Stack gap="lg">
      {isMailed && (
        <Notice tone="success" message={`Emailed to ${user.email}.`} />
      )}
      {!!mailProblem && (
        <Notice
          tone="warning"
          title="It was not emailed"
          message={mailProblem}
        />
      )}
      <Stack align="center" gap="xs">
        <Text tone="muted" align="center">
          {firstName(user.name)} can scan this, or tap “I have an invitation” in
          the app and type the code.
        </Text>
        <QrCode value={link} label="Scan to accept the invitation" size={200} />
        <Text variant="title" selectable numeric>
          {code}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          It works once, for {invitationDays} days, and is shown only now.
        </Text>
      </Stack>
      <Row wrap>
        {ways.map(way => (
          <Button key={way.label} grow compact variant="secondary" {...way} />
        ))}
      </Row>
    </Stack>
  );
}
