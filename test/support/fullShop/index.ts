import { rulebook } from '@pilotlight/domain';
import { selectRows } from '../../../server/src/db/tables';
import { asShop } from '../../../server/src/db/transaction';
import { serverForThisFile, type TestServer } from '../server';
import { signUpShop } from '../shop';
import {
  connectStandIns,
  standInsForThisFile,
  type StandIns,
} from '../standIns';
import { fillErasure } from './erasure';
import { fillFrontDesk } from './frontDesk';
import { fillGoods } from './goods';
import { fillGettingPaid } from './gettingPaid';
import { fillJobs } from './jobs';
import { fillMoney, plantDerivedAmounts } from './money';
import { fillPayroll } from './payroll';
import { fillPeople } from './people';
import { Plants } from './plants';

export { distinctiveCents } from './plants';

/**
 * Each feature adds a row of every entity of its own, through the API, and takes every amount or
 * text that not everyone may see from `plants`. Where a technician gets only some rows of an
 * entity, it adds one that is `tech`'s and one that is `colleague`'s.
 */
const fillers: ((full: FullShop) => Promise<void>)[] = [
  fillPeople,
  fillPayroll,
  fillErasure,
  fillJobs,
  fillMoney,
  fillGoods,
  fillGettingPaid,
  fillFrontDesk,
  plantDerivedAmounts,
];

async function openShop(server: TestServer, standIns: StandIns) {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  const colleague = await shop.hire('tech', { name: 'Casey Bloom' });
  const ownJob = await shop.book({ techId: tech.id });
  return {
    server,
    standIns,
    shop,
    owner: shop.owner,
    /** The person whose every byte is searched. */
    tech,
    colleague,
    line: await connectStandIns(shop, standIns),
    plants: new Plants(),
    ownJob,
    ownInvoice: await shop.bill({ jobId: ownJob.id }),
    /** The colleague's, on the same appliance as `ownJob`. */
    earlierJob: await shop.book({ ...ownJob.ids, techId: colleague.id }),
    /** The colleague's, for another customer. */
    othersJob: await shop.book(
      { techId: colleague.id },
      { name: 'Ingrid Solberg', phone: '+16145550177' },
    ),

    /** Every stored row, whatever its age or policy. */
    stored: () =>
      asShop(server.services.database, shop.id, async sql => {
        const rows: Record<string, any[]> = {};
        for (const entity of rulebook.entities)
          rows[entity.name] = await selectRows(sql, entity, 'order by id');
        return rows;
      }),
  };
}

export type FullShop = Awaited<ReturnType<typeof openShop>>;

export async function fillShop(server: TestServer, standIns: StandIns) {
  const full = await openShop(server, standIns);
  for (const fill of fillers) await fill(full);
  return full;
}

/** For Jest: a server, and on it a shop with a row of every entity. */
export function fullShopForThisFile(): FullShop {
  const [server, standIns] = [serverForThisFile(), standInsForThisFile()];
  const full = {} as FullShop;
  beforeAll(async () => {
    Object.assign(full, await fillShop(server, standIns));
  });
  return full;
}
