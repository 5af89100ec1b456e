import { randomUUID } from 'node:crypto';
import {
  addMs,
  addPerson,
  Change,
  foundShop,
  Overlay,
  RowSet,
  rulebook,
  shopDay,
  signUpInput,
  theShop,
  type Actor,
  type Intent,
} from '@pilotlight/domain';
import { newDocument, newJob, repairLines, type newHousehold } from './shop';

/** Runs rules exactly as the server does, but over rows in memory: for testing the rules themselves. */
export class ShopInMemory {
  readonly rows = new Overlay(new RowSet());
  now = '2027-01-11T16:00:00.000Z';
  readonly owner;

  constructor(values: object = {}) {
    const shop = {
      name: 'Northside Appliance',
      timezone: 'America/Chicago',
      defaultTaxPct: 8,
      ...values,
    };
    const input = signUpInput.parse({
      name: 'Dana Whitlock',
      email: 'dana@example.com',
      password: randomUUID(),
      shop,
    });
    this.owner = this.change(theShop, change =>
      foundShop(change, randomUUID(), input),
    );
  }

  get today() {
    return shopDay(this.rows, this.now);
  }

  /** Throws the first refusal. */
  save(actor: Actor, ...intents: Intent[]) {
    for (const intent of intents) {
      const action = rulebook.check(JSON.parse(JSON.stringify(intent)), actor);
      this.rows.absorb(
        rulebook.judge(action, this.rows, {
          arrivedAt: this.now,
          ...this.occasion(actor),
        }).changes,
      );
    }
  }

  change<T>(actor: Actor, rule: (change: Change) => T): T {
    const change = new Change(rulebook, this.rows, this.occasion(actor));
    const result = rule(change);
    this.rows.absorb(change.changes());
    return result;
  }

  hire(role: 'owner' | 'office' | 'tech', values: object = {}) {
    return this.change(theShop, change =>
      addPerson(change, {
        name: 'Terry Vance',
        email: `${randomUUID()}@example.com`,
        role,
        ...values,
      }),
    );
  }

  book(
    values: Record<string, unknown> = {},
    customer?: Parameters<typeof newHousehold>[0],
  ) {
    const job = newJob({ date: this.today, ...values }, customer);
    this.save(this.owner, ...job.intents);
    return job;
  }

  bill(values: object = {}, lines: any[] = repairLines) {
    const document = newDocument(values, lines);
    this.save(this.owner, ...document.intents);
    return document;
  }

  /** Each deed takes a millisecond. */
  private occasion(actor: Actor) {
    const at = this.now;
    this.now = addMs(at, 1);
    return { id: randomUUID(), actor, at, onServer: true };
  }
}
