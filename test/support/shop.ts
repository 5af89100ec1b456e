import { randomUUID } from 'node:crypto';
import {
  addAddress,
  addAppliance,
  addCustomer,
  addLine,
  bookJob,
  localDay,
  startDocument,
} from '@pilotlight/domain';
import { Account, call, succeeded } from './account';
import { keepClearOfMidnight } from './midnight';

const freshLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});

/** A new customer with an address and a washer, as ids and the intents that make them. */
export function newHousehold({
  name = 'Marisol Peña',
  phone = '+16145550142',
  line = '418 Alder St, Columbus, OH 43215',
  lat = null,
  lng = null,
} = {}) {
  const [customerId, addressId, applianceId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  return {
    ids: { customerId, addressId, applianceId },
    intents: [
      addCustomer.with({ id: customerId, name, phones: [phone] }),
      addAddress.with({ id: addressId, customerId, line, lat, lng }),
      addAppliance.with({
        id: applianceId,
        customerId,
        addressId,
        type: 'Washer',
        brand: 'Whirlpool',
        model: 'WTW5000DW',
        serial: 'C81234567',
      }),
    ],
  };
}

/** An AM job, for a new customer unless `values` names one. */
export function newJob(
  values: Record<string, unknown>,
  customer?: Parameters<typeof newHousehold>[0],
) {
  const household = values.customerId
    ? { ids: {}, intents: [] }
    : newHousehold(customer);
  const job: any = {
    id: randomUUID(),
    ...household.ids,
    window: 'AM',
    problem: 'Will not drain',
    ...values,
  };
  const { id, customerId, addressId, applianceId } = job;
  return {
    id,
    ids: { customerId, addressId, applianceId },
    intents: [...household.intents, bookJob.with(job)],
  };
}

/** $154.00 in a shop that taxes parts at 8%. */
export const repairLines = [
  { category: 'labor', description: 'Replace drain pump', unitCents: 10_000 },
  { category: 'part', description: 'Drain pump', unitCents: 5000 },
];

export function newDocument(values: object = {}, lines: any[] = repairLines) {
  const id = randomUUID();
  const lineIds = lines.map(() => randomUUID());
  return {
    id,
    lineIds,
    intents: [
      startDocument.with({ id, ...values }),
      ...lines.map((line, index) =>
        addLine.with({ id: lineIds[index], documentId: id, ...line }),
      ),
    ],
  };
}

export class TestShop {
  constructor(
    readonly owner: Account,
    readonly timezone: string,
  ) {}

  get id() {
    return this.owner.user.shopId;
  }

  get today() {
    return localDay(new Date().toISOString(), this.timezone);
  }

  async hire(role: 'owner' | 'office' | 'tech', values: object = {}) {
    const login = freshLogin();
    succeeded(
      await this.owner.post('/users', {
        name: role === 'tech' ? 'Terry Vance' : 'Olive Park',
        role,
        ...login,
        ...values,
      }),
    );
    return Account.signIn(this.owner.serverUrl, login.email, login.password);
  }

  /** Books a job for today, as the owner. */
  async book(
    values: Record<string, unknown> = {},
    customer?: Parameters<typeof newHousehold>[0],
  ) {
    const job = newJob({ date: this.today, ...values }, customer);
    await this.owner.save(...job.intents);
    return job;
  }

  /** Writes an invoice or estimate as the owner. */
  async bill(values: object = {}, lines: any[] = repairLines) {
    const document = newDocument(values, lines);
    await this.owner.save(...document.intents);
    return document;
  }
}

/** Signs up a shop in Chicago that taxes parts at 8%. */
export async function signUpShop(
  { url }: { url: string },
  values: object = {},
) {
  const login = freshLogin();
  const shop = {
    name: 'Northside Appliance',
    timezone: 'America/Chicago',
    defaultTaxPct: 8,
    ...values,
  };
  await keepClearOfMidnight(shop.timezone);
  const session = succeeded(
    await call(`${url}/auth/signup`, 'POST', {
      name: 'Dana Whitlock',
      ...login,
      shop,
    }),
  );
  return new TestShop(
    new Account(url, login.email, login.password, session),
    shop.timezone,
  );
}
