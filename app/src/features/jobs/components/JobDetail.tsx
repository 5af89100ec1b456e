import {
  formatAppointment,
  jobFacts,
  mayWorkOn,
  type Job,
} from '@pilotlight/domain';
import { memo, useState } from 'react';
import { usePerson } from '../../../services/session';
import { useRows, useShop, useToday } from '../../../services/sync';
import {
  Columns,
  IconButton,
  Notice,
  Screen,
  Stack,
} from '../../../shared/components';
import { useWayToMyDay } from '../../../shared/navigation/useWayToMyDay';
import { JobSuggestions } from '../../customers';
import { HistoryLink } from '../../history';
import { JobDocuments } from '../../invoices';
import { JobParts } from '../../parts';
import { JobPhotos } from '../../photos';
import { JobClaims } from '../../warranty';
import { useJobSteps, type JobSheet } from '../hooks/useJobSteps';
import { useNoteForm } from '../hooks/useNoteForm';
import { JobAppliance } from './JobAppliance';
import { JobNotes } from './JobNotes';
import { JobSite } from './JobSite';
import { JobSummary } from './JobSummary';
import { PastVisits } from './PastVisits';
import { JobSheets } from './sheets/JobSheets';
import { StepBar, stepsForBar } from './StepBar';
import { UnsentText } from './UnsentText';

interface Props {
  job: Job;
  hasWholeHistory: boolean;
  wasTakenAway: boolean;
}

export function JobDetail({ job, hasWholeHistory, wasTakenAway }: Props) {
  const person = usePerson();
  const facts = useRows(rows => jobFacts(rows, job), [job]);
  const appointment = formatAppointment(job, useShop(), useToday());
  const [sheet, setSheet] = useState<JobSheet | null>(null);
  const note = useNoteForm(job);
  const steps = useJobSteps(job, setSheet).map(note.addedBefore);
  const driveOn = useWayToMyDay(job);
  const [next, other] = stepsForBar(
    steps,
    driveOn && note.addedBefore(driveOn),
  );

  return (
    <Screen
      title={facts.name}
      subtitle={`${job.jobType} · ${appointment}`}
      width="wide"
      actions={
        mayWorkOn(person, job) && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setSheet('more')}
          />
        )
      }
      footer={
        next && (
          <Stack>
            <UnsentText job={job} />
            <StepBar next={next} other={other} />
          </Stack>
        )
      }
    >
      {wasTakenAway && (
        <Notice tone="warning" title="This job is no longer yours" />
      )}
      <JobSuggestions job={job} />
      <Columns minWidth={360} gap="xl">
        <Stack gap="lg">
          <Particulars
            job={job}
            facts={facts}
            hasWholeHistory={hasWholeHistory}
            onOpen={setSheet}
          />
        </Stack>
        <Stack gap="lg">
          <JobNotes job={job} note={note} />
          <Attached job={job} />
        </Stack>
      </Columns>
      <JobSheets job={job} steps={steps} sheet={sheet} onChange={setSheet} />
    </Screen>
  );
}

interface ParticularsProps extends Pick<Props, 'job' | 'hasWholeHistory'> {
  facts: ReturnType<typeof jobFacts>;
  onOpen: (sheet: JobSheet) => void;
}

// Memoized, because the note's form and every sheet draw the screen again.

const Particulars = memo(
  ({ job, facts, hasWholeHistory, onOpen }: ParticularsProps) => (
    <>
      <JobSummary job={job} onOpen={onOpen} />
      <JobSite job={job} facts={facts} />
      <JobAppliance job={job} appliance={facts.appliance} />
      <PastVisits job={job} isWhole={hasWholeHistory} />
    </>
  ),
);

const Attached = memo(({ job }: Pick<Props, 'job'>) => (
  <>
    <JobPhotos job={job} />
    <JobParts job={job} />
    <JobDocuments job={job} />
    <JobClaims jobId={job.id} />
    <HistoryLink recordId={job.id} />
  </>
));
