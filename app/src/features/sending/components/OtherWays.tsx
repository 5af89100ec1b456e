import { documentTitle, headlineSum, type Document } from '@pilotlight/domain';
import { useState } from 'react';
import { sendingApi } from '../../../services/api/sending.api';
import { copyText } from '../../../services/device/clipboard';
import { openPage } from '../../../services/device/links';
import { useCan } from '../../../services/session';
import { useOnline } from '../../../services/sync';
import {
  BigAmount,
  Card,
  confirm,
  ListRow,
  notify,
  QrCode,
  Sheet,
  Stack,
  Text,
} from '../../../shared/components';
import { catchUpServer, noteHandedOver, printDocument } from '../handOver';
import type { Link } from '../hooks/useLink';

/** Handing a document over without a message. With no `link`, that is on paper or as a file. */
export function OtherWays({
  document,
  link,
}: {
  document: Document;
  link?: Link;
}) {
  const { id } = document;
  const online = useOnline();
  const isOffice = useCan('seeAllInvoices');
  const [showsCode, setShowsCode] = useState(false);
  const url = link?.url ?? '';
  // The rows hold their place while the link is on its way.
  const offersLink = !!link && (!!url || (online && !link.lacksPublicUrl));
  const headline = headlineSum(document);

  function showCode() {
    setShowsCode(true);
    return noteHandedOver(id);
  }

  async function copy() {
    if (!(await copyText(url))) return showCode();
    notify('Link copied');
    await noteHandedOver(id);
  }

  async function replaceLink() {
    const isSure = await confirm({
      title: 'Replace the link?',
      message:
        'The old one stops working for everyone who has it. Send the customer the new one.',
      confirmLabel: 'Replace',
      tone: 'danger',
      icon: 'unlink-outline',
    });
    if (!isSure) return;
    await sendingApi.withdrawLink(id);
    await link?.retry();
    notify('The old link is off. Send the new one.');
  }

  return (
    <>
      <Card rows>
        {offersLink && (
          <ListRow
            icon="qr-code-outline"
            title="Show QR code"
            chevron={false}
            disabled={!url}
            onPress={showCode}
          />
        )}
        {offersLink && (
          <ListRow
            icon="link-outline"
            title="Copy link"
            chevron={false}
            disabled={!url}
            onPress={copy}
          />
        )}
        <ListRow
          icon="print-outline"
          title="Print"
          chevron={false}
          onPress={() => printDocument(id)}
        />
        {online && (
          <ListRow
            icon="download-outline"
            title="Save PDF"
            chevron={false}
            onPress={() =>
              catchUpServer(id).then(() => sendingApi.downloadPdf(document))
            }
          />
        )}
        {online && link && (
          <ListRow
            icon="open-outline"
            title="See the customer’s page"
            chevron={false}
            disabled={!link.staffUrl}
            onPress={() => openPage(link.staffUrl ?? '')}
          />
        )}
        {online && isOffice && !!url && (
          <ListRow
            icon="unlink-outline"
            title="Replace the link"
            subtitle="If it went to the wrong person"
            chevron={false}
            onPress={replaceLink}
          />
        )}
      </Card>
      {showsCode && (
        <Sheet
          title="Scan with your camera"
          subtitle={documentTitle(document)}
          onClose={() => setShowsCode(false)}
        >
          <Card>
            <Stack align="center" gap="xs">
              <BigAmount label={headline.label} amount={headline.amount} />
              <QrCode
                value={url}
                size={260}
                label={`Opens ${documentTitle(document)}`}
              />
            </Stack>
            <Text variant="caption" tone="muted" align="center" selectable>
              {url}
            </Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
