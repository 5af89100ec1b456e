import {
  addDays,
  bookJob,
  daysBetween,
  editJob,
  instantAt,
  localDay,
  type Appointment,
  type Intent,
} from '@pilotlight/domain';
import type { Account } from '../../test/support/account';
import { inventHousehold, type Household } from './household';
import { visitStory, type Ending } from './jobStory';
import { Ledger } from './ledger';
import { timezone, type Staff } from './setUp';
import { neighborhoods, repairs, type Repair } from './trade';

/** In these last days people record their own work. Before them the owner does, which needs far fewer requests. */
const daysInDetail = 14;

/** In each area, these have only just been booked, and do not call again yet. */
const newestHouseholds = 8;

/** Writes a shop's days, one after another. */
export class Diary {
  readonly ledger = new Ledger();
  readonly today = localDay(new Date().toISOString(), timezone);
  private readonly households: Household[][] = neighborhoods.map(() => []);
  private readonly lastRepairs = new Map<string, Repair>();

  constructor(
    private readonly chance: Chance.Chance,
    private readonly staff: Staff,
    private readonly newCustomersPct: number,
  ) {}

  async writeDay(date: string, jobCount: number) {
    const { owner, office, techs } = this.staff;
    const age = daysBetween(date, this.today);
    const visits: [Account, string, Intent[]][] = [];
    for (const [area, tech] of techs.entries()) {
      const stops = Math.floor((jobCount + area) / techs.length);
      for (let stop = 0; stop < stops; stop++) {
        const window = stop < Math.floor(stops / 2) ? 'AM' : 'PM';
        const job = await this.book(
          age > daysInDetail ? owner : office,
          area,
          { techId: tech.id, date, window },
          stop,
        );
        const at = this.noLaterThanNow(
          date,
          `${String(Math.min(9 + stop, 18)).padStart(2, '0')}:${10 + area * 7}`,
        );
        const stopsDone = age > 0 ? stops : age === 0 ? 1 + (area % 3) : -1;
        if (stop < stopsDone) {
          visits.push([
            age > daysInDetail ? owner : tech,
            at,
            visitStory(this.chance, job.id, job.repair, this.endingAfter(age)),
          ]);
        } else if (stop === stopsDone) {
          visits.push([
            tech,
            at,
            [
              editJob.with({
                id: job.id,
                status: area % 2 ? 'EnRoute' : 'InProgress',
              }),
            ],
          ]);
        }
      }
    }
    for (const visit of visits) await this.ledger.record(...visit);
  }

  async book(
    author: Account,
    area: number,
    appointment: Appointment,
    routeOrder: number | null = null,
  ) {
    const { chance } = this;
    const known = this.households[area];
    const isNew =
      known.length <= newestHouseholds ||
      chance.bool({ likelihood: this.newCustomersPct });
    const household = isNew
      ? inventHousehold(chance, neighborhoods[area])
      : known[chance.natural({ max: known.length - 1 - newestHouseholds })];
    if (isNew) known.push({ ...household, intents: [] });

    // The same fault twice running would be a recall.
    const { applianceId } = household.ids;
    const repair = chance.pickone(
      repairs.filter(
        one =>
          one.appliance === household.applianceType &&
          one !== this.lastRepairs.get(applianceId),
      ),
    );
    this.lastRepairs.set(applianceId, repair);
    const id = chance.guid();
    const bookedOn = addDays(
      appointment.date < this.today ? appointment.date : this.today,
      -2,
    );
    const job = bookJob.with({
      id,
      ...household.ids,
      ...appointment,
      problem: repair.problem,
      routeOrder,
    });
    await this.ledger.record(author, `${bookedOn}T15:00:00.000Z`, [
      ...household.intents,
      job,
    ]);
    return { id, repair };
  }

  private endingAfter(age: number): Ending {
    const loose = age < 4 ? 1 : 0;
    return this.chance.weighted<Ending>(
      ['paid', 'unpaid', 'needsParts', 'uninvoiced'],
      [90, age < 100 ? 3 : 0, 6 * loose, 2 * loose],
    );
  }

  private noLaterThanNow(day: string, time: string) {
    return [instantAt(day, time, timezone), new Date().toISOString()].sort()[0];
  }
}
