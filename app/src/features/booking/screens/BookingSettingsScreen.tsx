import {
  bookingPagePath,
  editShop,
  requestDaysAhead,
} from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { bookingApi } from '../../../services/api/booking.api';
import { save, useShop } from '../../../services/sync';
import {
  Card,
  ErrorState,
  ListRow,
  Screen,
  Section,
  Skeleton,
  Toggle,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { LinkCard } from '../components/LinkCard';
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
          <LinkCard
            url={site.data.origin + path}
            isPublic={site.data.isPublic}
          />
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
