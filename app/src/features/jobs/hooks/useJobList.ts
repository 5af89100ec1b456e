import {
  awaitsInvoice,
  can,
  isFinished,
  isOnCrew,
  Job,
  jobsMatching,
  laneOrder,
  sortedBy,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { useRows } from '../../../services/sync';

const views = [
  { label: 'Open', holds: (job: Job) => !isFinished(job), isPast: false },
  {
    label: 'Needs parts',
    holds: (job: Job) => job.status === 'NeedsParts',
    isPast: false,
  },
  { label: 'Not invoiced', holds: awaitsInvoice, isPast: false },
  { label: 'Finished', holds: isFinished, isPast: true },
] as const;

export function useJobList() {
  const person = usePerson();
  const seesAll = can(person, 'seeAllJobs');
  const [wantsAll, setWantsAll] = useState(person.role !== 'tech');
  const [label, setLabel] = useState<string>(views[0].label);
  const [query, setQuery] = useState('');
  const view = views.find(other => other.label === label) ?? views[0];
  const showsAll = seesAll && wantsAll;

  const inScope = useRows(
    rows =>
      sortedBy(
        rows.all(Job).filter(job => showsAll || isOnCrew(job, person.id)),
        job => job.date,
        job => job.window,
        ...laneOrder,
      ),
    [showsAll, person.id],
  );
  const jobs = useRows(
    rows => {
      const found = jobsMatching(rows, inScope.filter(view.holds), query);
      return view.isPast ? [...found].reverse() : found;
    },
    [inScope, view, query],
  );
  const options = views
    .filter(
      ({ holds }) => holds !== awaitsInvoice || can(person, 'writeInvoices'),
    )
    .map(other => ({
      value: other.label,
      label: other.label,
      count: other.isPast ? undefined : inScope.filter(other.holds).length,
    }));

  return {
    jobs,
    showsAll,
    isPast: view.isPast,
    isSearching: !!query.trim(),
    search: {
      label: 'Search jobs',
      placeholder: 'Name, street or appliance',
      value: query,
      onChange: setQuery,
    },
    filter: { label: 'Show', options, value: label, onChange: setLabel },
    scope: seesAll && {
      label: 'Whose jobs',
      options: [
        { value: false, label: 'Mine' },
        { value: true, label: 'Everyone’s' },
      ],
      value: wantsAll,
      onChange: setWantsAll,
    },
  };
}
