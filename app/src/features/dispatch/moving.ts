import {
  changesAnything,
  formatAppointment,
  Job,
  moveIntent,
  overbookings,
  shopDay,
  shopOf,
  undoIntent,
  type Appointment,
  type Intent,
  type Move,
  type Overbooking,
} from '@pilotlight/domain';
import { currentRows, now, save } from '../../services/sync';
import { confirm, notify } from '../../shared/components';
import { customerName, jobCount, placeOnBoard } from './words';

const today = () => shopDay(currentRows(), now());

function warningOf({ lane, load }: Overbooking): string {
  const when = formatAppointment(lane, shopOf(currentRows()), today());
  const limit = lane.absence
    ? `is ${lane.absence === 'dayOff' ? 'off' : 'not working'}`
    : `has room for ${lane.capacity}`;
  return `${when}: ${lane.techName} ${limit}, and would have ${jobCount(load)}.`;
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

/** More that belongs to the same act, and how to take it back. */
export interface SideEffect {
  intents: Intent[];
  undo: Intent[];
}

/** Asks about full lanes, moves the jobs and offers Undo. False if the person backed out. */
export async function moveJobs(
  moves: Move[],
  report: string,
  also: SideEffect = { intents: [], undo: [] },
): Promise<boolean> {
  if (!(await mayOverbook(moves))) return false;
  await save(...also.intents, ...moves.map(moveIntent));
  notify(report, {
    label: 'Undo',
    async onPress() {
      const rows = currentRows();
      await save(
        ...also.undo,
        ...moves.map(({ job }) =>
          undoIntent(job, rows.find(Job, job.id) ?? job),
        ),
      );
      notify('Put back as it was');
    },
  });
  return true;
}

export async function moveJob(job: Job, to: Appointment): Promise<boolean> {
  if (!changesAnything({ job, to })) return true;
  const rows = currentRows();
  return moveJobs(
    [{ job, to }],
    `${customerName(rows, job)} moved to ${placeOnBoard(rows, to, today())}`,
  );
}
