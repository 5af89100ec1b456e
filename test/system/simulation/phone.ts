import { Refusal, sortedBy, type Intent } from '@pilotlight/domain';
import { Unreachable } from '../../../app/src/services/api/client';
import type { Workspace } from '../../../app/src/services/session/workspace';
import type { Account } from '../../support/account';
import { TestDevice } from '../../support/device';
import { deeds } from './deeds';

class NothingToActOn extends Error {}

const isExpected = (error: Error) =>
  [Refusal, Unreachable, NothingToActOn].some(kind => error instanceof kind) ||
  /was not saved/.test(error.message);

/** One person's device in the simulation, behind a network that cannot be trusted. */
export class Phone {
  readonly device: TestDevice;
  workspace: Workspace;
  isNetworkFaulty = false;
  readonly serverErrors: unknown[] = [];

  constructor(
    readonly account: Account,
    private readonly chance: Chance.Chance,
    serverUrls: string[],
  ) {
    this.device = new TestDevice(account.serverUrl);
    this.device.newId = () => chance.guid();
    this.device.network = async (request, send) => {
      const deliver = async () => {
        const params = request.params && {
          ...request.params,
          limit: this.isNetworkFaulty ? chance.pickone([3, 20, 5000]) : 5000,
        };
        const reply = await send({
          ...request,
          params,
          baseURL: chance.pickone(serverUrls),
        });
        const statuses = [
          reply.status,
          ...(request.url === '/outbox'
            ? (JSON.parse(reply.data).results ?? [])
            : []
          ).map(result => result.status),
        ];
        if (
          statuses.some(status => status >= 500 || status === 422) ||
          reply.data.includes('cannot be stored')
        )
          this.serverErrors.push(reply.data);
        return reply;
      };
      const fate = this.isNetworkFaulty
        ? chance.weighted(
            ['fine', 'lostRequest', 'lostReply', 'repeated'],
            [6, 1, 2, 1],
          )
        : 'fine';
      if (fate === 'lostRequest') throw new Error(fate);
      const [reply] = await Promise.all([
        deliver(),
        fate === 'repeated' && deliver(),
      ]);
      if (fate === 'lostReply') throw new Error(fate);
      return reply;
    };
  }

  get rows() {
    return this.workspace.store.view.rows;
  }

  get queue() {
    return this.workspace.store.state.get().entries;
  }

  async restart() {
    this.device.kill();
    this.workspace = await this.device.openByHand(this.account);
  }

  /** Does something at random, and gives what was queued. */
  async act(today: string): Promise<Intent[]> {
    const { chance } = this;
    const any = (entity, test = Boolean) => {
      const rows = sortedBy(this.rows.all(entity).filter(test), row => row.id);
      if (rows.length === 0) throw new NothingToActOn();
      return chance.pickone(rows);
    };
    for (let tries = 0; tries < 8; tries++) {
      const deed = chance.weighted(
        deeds.map(([, make]) => make),
        deeds.map(([weight]) => weight),
      );
      const intents = await this.attempt(async () => {
        const made = [
          deed({
            chance,
            today,
            me: this.account.id,
            id: () => chance.guid(),
            any,
          }),
        ].flat();
        await this.workspace.store.save(made);
        return made;
      });
      if (intents) return intents;
    }
    return [];
  }

  push = () => this.attempt(() => this.workspace.exchange.push());

  pullPage = () => this.attempt(() => this.workspace.exchange.pullPage());

  private async attempt<T>(work: () => Promise<T>) {
    try {
      return await work();
    } catch (error) {
      if (!isExpected(error)) throw error;
    }
  }
}
