import {
  awaitsRebooking,
  changesAnything,
  countOf,
  formatAppointment,
  jobCustomerName,
  moveIntent,
  overbookings,
  shopDay,
  shopOf,
  undoIntent,
  type Appointment,
  type Intent,
  type Job,
  type Move,
  type Overbooking,
} from '@pilotlight/domain';
import { currentRows, now, save } from '../../services/sync';
import { confirm, notify } from '../../shared/components';
import { placeOnBoard } from './words';

const today = () => shopDay(currentRows(), now());

function warningOf({ lane, load }: Overbooking): string {
  const when = formatAppointment(lane, shopOf(currentRows()), today());
  const limit = lane.absence
    ? `is ${lane.absence === 'dayOff' ? 'off' : 'not working'}`
    : `has room for ${lane.capacity}`;
  return `${when}: ${lane.techName} ${limit}, and would have ${countOf(load, 'job')}.`;
}

async function mayOverbook(moves: Parameters<typeof overbookings>[1]) {
  const over = overbookings(currentRows(), moves);
  return (
    over.length === 0 ||
    confirm({
      title: over.length === 1 ? 'This lane is full' : 'These lanes are full',
      message: over.map(warningOf).join('\n'),
      confirmLabel: 'Overbook',
      tone: 'danger',
      icon: 'alert-circle-outline',
    })
  );
}

/** Asks before a new job goes into a full lane. With room, it asks nothing. */
export const confirmRoom = (to: Appointment) => mayOverbook([{ to }]);

/** Something to save, and how to take it back. */
export interface Undoable {
  intents: Intent[];
  undo(): Intent[];
}

export async function saveWithUndo(report: string, ...acts: Undoable[]) {
  await save(...acts.flatMap(act => act.intents));
  notify(report, {
    label: 'Undo',
    async onPress() {
      await save(...acts.flatMap(act => act.undo()));
      notify('Put back as it was');
    },
  });
}

/** Asks about full lanes, moves the jobs and offers Undo. False if the person backed out. */
export async function moveJobs(
  moves: Move[],
  report: string,
  ...also: Undoable[]
): Promise<boolean> {
  if (!(await mayOverbook(moves))) return false;
  await saveWithUndo(report, ...also, {
    intents: moves.map(moveIntent),
    undo: () => moves.map(({ job }) => undoIntent(currentRows(), job)),
  });
  return true;
}

export async function moveJob(job: Job, to: Appointment): Promise<boolean> {
  if (!changesAnything({ job, to })) return true;
  const rows = currentRows();
  return moveJobs(
    [{ job, to }],
    `${jobCustomerName(rows, job)} ${awaitsRebooking(job) ? 'booked:' : 'moved to'} ${placeOnBoard(rows, to, today())}`,
  );
}
