import { formatDay, workingSetDays } from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import { useToday } from '../../../services/sync';
import {
  ListScreen,
  PillSwitch,
  SplitView,
  Text,
  useSplitSelection,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { JobCard } from '../components/JobCard';
import { JobLoader } from '../components/JobLoader';
import { useJobList } from '../hooks/useJobList';

export default function JobsScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const dispatches = useCan('dispatch');
  const { jobs, showsAll, isPast, isSearching, search, filter, scope } =
    useJobList();
  const { selectedId, open } = useSplitSelection(jobId =>
    navigation.navigate('Job', { jobId }),
  );

  const prompt = dispatches
    ? {
        message: 'Book a job, and it is listed until it is done.',
        action: {
          label: 'Book a job',
          icon: 'add' as const,
          onPress: () => navigation.navigate('BookJob', {}),
        },
      }
    : { message: 'Jobs show up here as soon as the office gives them to you.' };

  return (
    <SplitView
      placeholder={{ icon: 'construct-outline', title: 'Choose a job' }}
      detail={selectedId && <JobLoader key={selectedId} jobId={selectedId} />}
      list={
        <ListScreen
          title="Jobs"
          pinned={scope && <PillSwitch {...scope} />}
          search={search}
          filter={filter}
          filtered={isSearching}
          items={jobs}
          groupOf={job => formatDay(job.date, today)}
          renderItem={job => (
            <JobCard
              job={job}
              namesTech={showsAll}
              selected={job.id === selectedId}
              onPress={() => open(job.id)}
            />
          )}
          empty={{
            icon: 'construct-outline',
            title: 'No jobs here',
            ...prompt,
          }}
          listFooter={
            isPast && (
              <Text variant="caption" tone="muted" align="center">
                Finished jobs are listed for {workingSetDays} days. Older ones
                stay in the history of their customer and appliance.
              </Text>
            )
          }
        />
      }
    />
  );
}
