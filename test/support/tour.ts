import type { FullShop } from './fullShop';

export const roles = ['owner', 'office', 'tech'] as const;

/** All that a visit to every screen needs, as plain data: a person of each role, and a row of each entity. */
export async function planTour(full: FullShop) {
  const { shop, owner, tech, ownJob, ownInvoice } = full;
  const office = await shop.hire('office');
  await shop.hire('tech', {
    name: 'Bartholomew Featherstonehaugh-Cholmondeley',
  });
  const wordy = await shop.book(
    { techId: tech.id, window: 'PM' },
    {
      name: 'Wolfeschlegelsteinhausenbergerdorff Property Management of Greater Columbus',
      phone: '+16145550199',
      line: '12840 North Olentangy River Road, Building C, Apartment 1407, Worthington, OH 43085',
      lat: 40.1,
      lng: -83.03,
    },
  );
  await shop.bill({ jobId: wordy.id, status: 'Open' });

  const firstOfEach = Object.entries(await full.stored()).map(
    ([entity, rows]) => [entity, rows[0]?.id],
  );
  return {
    people: Object.fromEntries(
      [owner, office, tech].map(({ serverUrl, email, password, user }) => [
        user.role,
        { serverUrl, email, password, user },
      ]),
    ),
    // Where there is a choice, the row that the technician may see too.
    rowIds: {
      ...Object.fromEntries(firstOfEach),
      job: ownJob.id,
      customer: ownJob.ids.customerId,
      appliance: ownJob.ids.applianceId,
      document: ownInvoice.id,
      user: tech.id,
    },
  };
}

export type Tour = Awaited<ReturnType<typeof planTour>>;

/** A screen's path, with a real row's id for each param: `:jobId` is a job's, and `:id` is of what the screen shows. */
export const addressOf = (
  screen: { path: string; shows?: { name: string } },
  { rowIds }: Tour,
) =>
  screen.path.replace(/:(\w+)/g, (_, param) => {
    const entity = screen.shows?.name ?? param.replace(/Id$/, '');
    if (!rowIds[entity])
      throw new Error(
        `The full shop has no ${entity} to show at ${screen.path}.`,
      );
    return rowIds[entity];
  });

export const refusal = 'You don’t have access to this';

/** What a screen says when it has crashed, or cannot find its row. */
export const deadEnd =
  /Something went wrong|nothing at this address|could not be loaded|This needs signal|is not (here|on this device)|no longer (here|yours)/;
