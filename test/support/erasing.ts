import { HandIn } from '@pilotlight/domain';
import { call, succeeded, type Account } from './account';
import { type TestShop } from './shop';

let subjects = 0;

/** A customer whose every detail holds a mark that is found nowhere else. */
export async function markedCustomer(
  shop: TestShop,
  job: Record<string, unknown> = {},
) {
  const mark = `zq${++subjects}mark`;
  const phone = `+151355501${10 + subjects}`;
  const lat = 39.1234567 + subjects;
  const { id: jobId, ids } = await shop.book(
    { problem: mark, notes: mark, ...job },
    { name: `Ann ${mark}`, phone, line: `9 ${mark} Rd`, lat, lng: -83 },
  );
  return {
    mark,
    phone,
    lat,
    jobId,
    ids,
    ...ids,
    traces: [mark, phone.slice(2), `555-${phone.slice(-4)}`, String(lat)],
  };
}

export const erase = async ({ owner }: TestShop, customerId: string) =>
  succeeded(await owner.post(`/customers/${customerId}/erase`));

/** Deactivates the person, whose device then hands in these items. */
export async function handIn(
  { owner }: TestShop,
  person: Account,
  items: object[],
) {
  await owner.patch(`/users/${person.id}`, { active: false });
  succeeded(
    await call(`${owner.serverUrl}/auth/hand-in`, 'POST', {
      refreshToken: person.session.refreshToken,
      userId: person.id,
      items,
    }),
  );
  return (await owner.rows()).where(HandIn, 'userId', person.id)[0].id;
}
