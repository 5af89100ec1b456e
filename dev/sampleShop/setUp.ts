import { addPriceItem, editShop, usualHours } from '@pilotlight/domain';
import { Account, call, succeeded } from '../../test/support/account';
import { repairs, serviceCall } from './trade';

export const timezone = 'America/New_York';

export interface Logins {
  /** Each person's email is their first name at this domain. */
  domain: string;
  password: string;
}

const technicians = [
  { name: 'Ana Ruiz', hourlyRateCents: 3100, earnsCommission: true },
  {
    name: 'Marcus Bell',
    payType: 'salaryPlusCommission',
    salaryCents: 5_200_000,
  },
  { name: 'Terry Vance', hourlyRateCents: 2800 },
  { name: 'Priya Nair', hourlyRateCents: 2950 },
  { name: 'Luis Ortega', hourlyRateCents: 2600 },
  { name: 'Chris Kowalski', hourlyRateCents: 2200 },
];

export type Staff = Awaited<ReturnType<typeof setUpShop>>;

/** Signs the shop up, hires its people and lists its prices. */
export async function setUpShop(
  url: string,
  { domain, password }: Logins,
  chance: Chance.Chance,
) {
  const login = (name: string) => ({
    name,
    email: `${name.split(' ')[0].toLowerCase()}@${domain}`,
    password,
  });
  const founder = login('Dana Whitlock');
  const shop = {
    name: 'Northside Appliance',
    timezone,
    defaultTaxPct: 8,
    hours: usualHours.with(6, { from: '08:00', to: '12:00' }),
  };
  const owner = new Account(
    url,
    founder.email,
    password,
    succeeded(await call(`${url}/auth/signup`, 'POST', { ...founder, shop })),
  );

  const hire = async ({
    name,
    ...terms
  }: {
    name: string;
    [term: string]: unknown;
  }) => {
    succeeded(await owner.post('/users', { ...login(name), ...terms }));
    return Account.signIn(url, login(name).email, password);
  };
  const office = await hire({
    name: 'Olive Park',
    role: 'office',
    hourlyRateCents: 2300,
  });
  const techs: Account[] = [];
  for (const terms of technicians)
    techs.push(
      await hire({ role: 'tech', capacityAM: 3, capacityPM: 4, ...terms }),
    );

  await owner.save(
    editShop.with({
      id: owner.user.shopId,
      phone: '+16145550100',
      email: `office@${domain}`,
      shopAddress: '5120 Sinclair Rd, Columbus, OH 43229',
      lat: 40.0712,
      lng: -82.9968,
      termsDays: 14,
      invoiceFooter:
        'Parts and labor are guaranteed for 90 days. Thank you for choosing a local shop.',
    }),
    addPriceItem.with({
      id: chance.guid(),
      category: 'serviceCall',
      ...serviceCall,
    }),
    addPriceItem.with({
      id: chance.guid(),
      category: 'trip',
      name: 'Outer zone trip',
      priceCents: 2500,
    }),
    addPriceItem.with({
      id: chance.guid(),
      category: 'shopFee',
      name: 'Shop supplies',
      priceCents: 650,
    }),
    ...repairs.map(({ labor, laborCents }, index) =>
      addPriceItem.with({
        id: chance.guid(),
        category: 'labor',
        name: labor,
        priceCents: laborCents,
        pinned: index % 4 === 0,
      }),
    ),
  );
  return { owner, office, techs };
}
