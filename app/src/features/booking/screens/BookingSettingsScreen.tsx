import {
  bookingPagePath,
  editShop,
  requestDaysAhead,
} from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { bookingApi } from '../../../services/api/booking.api';
import { copyText } from '../../../services/device/clipboard';
import { openPage } from '../../../services/device/links';
import { save, useShop } from '../../../services/sync';
import {
  Button,
  Card,
  ErrorState,
  ListRow,
  Notice,
  notify,
  notifyError,
  QrCode,
  Row,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
  Toggle,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { SlugSheet } from '../components/SlugSheet';

export default function BookingSettingsScreen({
  navigation,
}: ScreenProps<'BookingSettings'>) {
  const shop = useShop();
  const site = useQuery({
    queryKey: ['bookingSite'],
    queryFn: bookingApi.site,
  });
  const [renaming, setRenaming] = useState(false);
  const path = bookingPagePath(shop.bookingSlug);

  return (
    <Screen title="Booking page" width="narrow">
      <Card>
        <Toggle
          label="Take bookings online"
          hint={
            shop.bookingOpen
              ? 'Requests land in the Unassigned tray, and the office is alerted.'
              : 'The page asks visitors to call instead.'
          }
          value={shop.bookingOpen}
          onChange={bookingOpen =>
            save(editShop.with({ id: shop.id, bookingOpen }))
          }
        />
      </Card>
      <Section
        title="Your link"
        action={{
          label: 'Change',
          accessibilityLabel: 'Change the link',
          onPress: () => setRenaming(true),
        }}
      >
        {site.data && (
          <Link url={site.data.origin + path} isPublic={site.data.isPublic} />
        )}
        {site.isPending && <Skeleton rows={2} />}
        {site.isLoadingError && (
          <ErrorState error={site.error} onRetry={site.refetch} />
        )}
      </Section>
      <Section
        title="What it offers"
        hint={`Open windows with room, for the next ${requestDaysAhead} days.`}
      >
        <Card rows>
          <ListRow
            icon="storefront-outline"
            title="Hours, windows and phone"
            subtitle={
              shop.phone
                ? 'The page follows your shop’s settings.'
                : 'Add a phone number, so that visitors can call.'
            }
            onPress={() => navigation.navigate('ShopSettings')}
          />
        </Card>
      </Section>
      {renaming && (
        <SlugSheet
          bookingSlug={shop.bookingSlug}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}

function Link({ url, isPublic }: { url: string; isPublic: boolean }) {
  const copy = async () =>
    (await copyText(url))
      ? notify('Link copied')
      : notifyError(
          'The link could not be copied. Select it and copy it by hand.',
        );
  const open = async () =>
    (await openPage(url)) ||
    notifyError('This device has no browser to open it in.');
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
    <Card>
      <Stack align="center" gap="xs">
        <QrCode value={url} label="QR code that opens the booking page" />
        <Text selectable variant="strong" align="center">
          {url}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          For your website, your vans and the sticker on each appliance.
        </Text>
      </Stack>
      <Row wrap>
        {openButton}
        <Button grow icon="copy-outline" label="Copy link" onPress={copy} />
      </Row>
    </Card>
  );
}
