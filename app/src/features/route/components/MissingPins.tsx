import { pointOf, type Address } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { Chip, Notice, Row } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { PinSheet } from '../../jobs';
import type { Day } from '../hooks/useDay';

/** Names what the map and Optimize route have to leave out, and offers to put it right. */
export function MissingPins({ shop, stops }: Pick<Day, 'shop' | 'stops'>) {
  const navigation = useAppNavigation();
  const managesShop = useCan('manageShop');
  const [pinning, setPinning] = useState<Address>();
  const unpinned = stops.filter(stop => !stop.point && !stop.outcome);

  return (
    <>
      {!pointOf(shop) && stops.filter(stop => stop.isMovable).length > 1 && (
        <Notice
          tone="neutral"
          icon="storefront-outline"
          title="The shop has no map pin"
          message="Routes start there, so the stops keep the order that you give them. An owner can add the pin in the shop’s settings."
          action={
            managesShop
              ? {
                  label: 'Add pin',
                  onPress: () => navigation.navigate('ShopSettings'),
                }
              : undefined
          }
        />
      )}
      {unpinned.length > 0 && (
        <Notice
          tone="neutral"
          icon="pin-outline"
          title="Not on the map"
          message="A stop with no pin keeps its place in the order. Choose one to add its pin."
        >
          <Row wrap gap="xs">
            {unpinned.map(({ job, facts }) => (
              <Chip
                key={job.id}
                icon="add"
                label={facts.name}
                onPress={() => setPinning(facts.address)}
              />
            ))}
          </Row>
        </Notice>
      )}
      {pinning && (
        <PinSheet address={pinning} onClose={() => setPinning(undefined)} />
      )}
    </>
  );
}
