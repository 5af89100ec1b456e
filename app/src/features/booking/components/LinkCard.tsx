import { copyText } from '../../../services/device/clipboard';
import { openPage } from '../../../services/device/links';
import { printHtml } from '../../../services/device/print';
import { useShop } from '../../../services/sync';
import {
  Button,
  Card,
  Notice,
  notify,
  notifyError,
  QrCode,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { bookingSign } from '../bookingSign';

export function LinkCard({
  url,
  isPublic,
}: {
  url: string;
  isPublic: boolean;
}) {
  const shop = useShop();

  async function copy() {
    if (await copyText(url)) notify('Link copied');
    else
      notifyError(
        'The link could not be copied. Select it and copy it by hand.',
      );
  }

  async function open() {
    if (!(await openPage(url)))
      notifyError('This device has no browser to open it in.');
  }

  const openButton = (
    <Button
      grow
      variant="secondary"
      icon="open-outline"
      label="Open page"
      onPress={open}
    />
  );

  if (!isPublic) {
    return (
      <Card>
        <Notice
          tone="warning"
          title="There is no link to share yet"
          message="This server has not been told its address on the internet. Once whoever runs it sets PUBLIC_URL, the link and its QR code show here. You can try the page meanwhile."
        />
        <Row>{openButton}</Row>
      </Card>
    );
  }
  return (
    <Card gap="sm">
      <Stack align="center" gap="xs" padding="xs">
        <QrCode value={url} label="QR code that opens the booking page" />
        <Text selectable variant="strong" align="center">
          {url}
        </Text>
      </Stack>
      <Button icon="copy-outline" label="Copy link" onPress={copy} />
      <Row wrap>
        {openButton}
        <Button
          grow
          variant="secondary"
          icon="print-outline"
          label="Print a sign"
          onPress={() => printHtml(bookingSign(shop, url))}
        />
      </Row>
    </Card>
  );
}
