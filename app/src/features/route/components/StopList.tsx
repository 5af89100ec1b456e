import { arrivalWindowLabels, formatSpan, pointOf } from '@pilotlight/domain';
import { Fragment, useState } from 'react';
import { useDenial } from '../../../services/device/useDenial';
import {
  Button,
  DenialNotice,
  notify,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import type { Day } from '../hooks/useDay';
import { optimize } from '../optimize';
import { MissingPins } from './MissingPins';
import { ReorderRow } from './ReorderRow';
import { StopCard } from './StopCard';

interface Props extends Pick<Day, 'shop' | 'stops'> {
  onOpen: (jobId: string) => void;
}

export function StopList({ shop, stops, onOpen }: Props) {
  const [wantsReordering, setReordering] = useState(false);
  const locationDenial = useDenial('location');
  const home = pointOf(shop);
  const hasOrder = stops.filter(stop => stop.isOwn && !stop.outcome).length > 1;
  const isReordering = hasOrder && wantsReordering;

  return (
    <Stack>
      {hasOrder && (
        <Row wrap>
          <Button
            grow
            compact
            variant="secondary"
            icon="git-branch-outline"
            label="Optimize route"
            onPress={() =>
              home
                ? optimize(home, stops)
                : notify(
                    'The shop has no map pin, so your order stays as it is',
                  )
            }
          />
          <Button
            compact
            variant={isReordering ? 'primary' : 'secondary'}
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            label={isReordering ? 'Done' : 'Reorder'}
            onPress={() => setReordering(!isReordering)}
          />
        </Row>
      )}
      <DenialNotice title="Navigation is turned off" reason={locationDenial} />
      {stops.map((stop, index) => (
        <Fragment key={stop.job.id}>
          {stop.window !== stops[index - 1]?.window && (
            <Text role="heading" aria-level={2} variant="label" tone="muted">
              {arrivalWindowLabels[stop.window]},{' '}
              {formatSpan(shop.windows[stop.window])}
            </Text>
          )}
          {isReordering ? (
            <ReorderRow stops={stops} stop={stop} />
          ) : (
            <StopCard
              stop={stop}
              number={index + 1}
              onOpen={() => onOpen(stop.job.id)}
            />
          )}
        </Fragment>
      ))}
      <MissingPins shop={shop} stops={stops} />
    </Stack>
  );
}
