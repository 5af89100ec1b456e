import {
  formatDate,
  localDay,
  type Invitation,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { peopleApi } from '../../../services/api/people.api';
import { flushOutbox, useShop } from '../../../services/sync';
import { Notice, Sheet } from '../../../shared/components';
import { useInvitations, useRefreshSignIns } from '../hooks/useInvitations';
import { InvitationPanel } from './InvitationPanel';

export function InvitationNotice({ user }: { user: User }) {
  const pending = useInvitations()(user.id);
  const refreshSignIns = useRefreshSignIns();
  const { timezone } = useShop();
  const [invitation, setInvitation] = useState<Invitation>();
  if (!pending) return null;

  async function inviteAgain() {
    await flushOutbox();
    setInvitation((await peopleApi.invite(user.id)).invitation);
    refreshSignIns();
  }

  return (
    <>
      <Notice
        tone={pending.expiresAt ? 'info' : 'warning'}
        icon="mail-outline"
        title="Has not joined yet"
        message={
          pending.expiresAt
            ? `The invitation works until ${formatDate(localDay(pending.expiresAt, timezone), 'MMM D')}.`
            : 'The invitation no longer works.'
        }
        action={{ label: 'Invite again', onPress: inviteAgain }}
      />
      {invitation && (
        <Sheet
          title="New invitation"
          subtitle="The earlier one no longer works."
          onClose={() => setInvitation(undefined)}
        >
          <InvitationPanel user={user} invitation={invitation} />
        </Sheet>
      )}
    </>
  );
}
