import { countOf, isUnderWay } from '@pilotlight/domain';
import { useState } from 'react';
import { useToday } from '../../../services/sync';
import {
  Button,
  Card,
  Columns,
  DayStepper,
  EmptyState,
  HeroHeader,
  ListRow,
  Notice,
  Screen,
  Section,
  useIsWide,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { RefusedPhotos } from '../../photos';
import { ClockInReminder } from '../../time';
import { RouteMap } from '../components/RouteMap';
import { StopList } from '../components/StopList';
import { useDay } from '../hooks/useDay';
import { sceneOf } from '../mapScene';

export default function MyDayScreen() {
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const today = useToday();
  // Null follows today, also when the app is left open overnight.
  const [otherDay, setOtherDay] = useState<string | null>(null);
  const { shop, stops, left, next, miles, canceled, leftOver } = useDay(
    otherDay ?? today,
  );
  const open = (jobId: string) => navigation.navigate('Job', { jobId });
  const allJobs = {
    label: 'See my jobs',
    onPress: () => navigation.navigate('Jobs'),
  };

  const list = stops.length > 0 && (
    <StopList key="list" shop={shop} stops={stops} onOpen={open} />
  );
  const map = stops.some(stop => stop.point) && (
    <RouteMap
      key="map"
      scene={sceneOf(shop, stops)}
      height={wide ? 500 : 240}
      onOpen={open}
    />
  );

  return (
    <Screen
      title="My Day"
      width="wide"
      hero={
        <HeroHeader
          figures={[
            { label: 'Stops', value: stops.length },
            { label: 'To do', value: left },
            {
              label: 'Direct miles',
              value: miles > 0 ? miles.toFixed(1) : '–',
            },
          ]}
        >
          <DayStepper
            day={otherDay ?? today}
            today={today}
            onChange={day => setOtherDay(day === today ? null : day)}
          />
        </HeroHeader>
      }
      footer={
        next &&
        !otherDay &&
        !wide && (
          <Button
            label={`${isUnderWay(next.job) ? 'Back to' : 'Open'} stop ${stops.indexOf(next) + 1}`}
            icon="arrow-forward"
            onPress={() => open(next.job.id)}
          />
        )
      }
    >
      <RefusedPhotos />
      {!otherDay && left > 0 && <ClockInReminder />}
      {!otherDay && leftOver > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(leftOver, 'job from an earlier day is', 'jobs from earlier days are')} unfinished.`}
          action={allJobs}
        />
      )}
      {list ? (
        <Columns minWidth={wide ? 380 : 600} gap={wide ? 'xl' : 'md'}>
          {wide ? [list, map] : [map, list]}
        </Columns>
      ) : (
        <EmptyState
          icon="today-outline"
          title={otherDay ? 'No stops on this day' : 'No stops today'}
          message="Jobs show up here, in driving order, as soon as they are given to you."
          action={{ ...allJobs, variant: 'secondary' }}
        />
      )}
      {canceled.length > 0 && (
        <Section title="Canceled">
          <Card rows>
            {canceled.map(({ job, facts }) => (
              <ListRow
                key={job.id}
                icon="close-circle-outline"
                tone="neutral"
                title={facts.name}
                subtitle={job.cancelReason}
                onPress={() => open(job.id)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
