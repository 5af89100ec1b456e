import { useCan } from '../../../services/session';
import { useOnline } from '../../../services/sync';
import { messageOf, Notice, OfflineNotice } from '../../../shared/components';
import type { Link } from '../hooks/useLink';

function offlineAdvice({ url, mayAskTwice }: Link): string {
  if (!url) {
    return 'The link is made once you have signal. You can print a copy, or send the amount from this device.';
  }
  return mayAskTwice
    ? 'You can still print, or send a message from this device. Until this syncs, the link may ask for money already paid.'
    : 'You can still print, or share the link from this device. It shows your latest changes once they sync.';
}

/** Why there is no link to give, or why the shop cannot send it. */
export function LinkNotice({ link }: { link: Link }) {
  const managesShop = useCan('manageShop');
  if (!useOnline()) {
    return <OfflineNotice title="No signal" message={offlineAdvice(link)} />;
  }
  if (link.lacksPublicUrl) {
    return (
      <Notice
        tone="warning"
        title="No link for customers yet"
        message={`${managesShop ? 'The shop’s server has no public address. Whoever runs it can set PUBLIC_URL.' : 'The owner has not set up links yet.'} You can still send the amount, or hand over the PDF.`}
      />
    );
  }
  return link.error && !link.url ? (
    <Notice
      tone="warning"
      title="The link could not be made"
      message={messageOf(link.error)}
      action={{ label: 'Try again', onPress: link.retry }}
    />
  ) : null;
}
