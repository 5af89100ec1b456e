import { addDays, instantAt } from '@pilotlight/domain';
import { timezone } from './sampleShop/setUp';
import type { ShopLine } from './standIns';

/** A call last night, one that is half answered, and a customer's question. */
export async function ringTheShop(line: ShopLine, today: string) {
  const [lateCaller, newCaller, tenant] = [
    '+12165550164',
    '+12165550131',
    '+12165550142',
  ];
  await line.missCall(lateCaller, {
    at: instantAt(addDays(today, -1), '21:05', timezone),
  });
  await line.text(
    lateCaller,
    'Garage freezer stopped and everything is thawing',
  );
  await line.text(lateCaller, '2290 Kenwick Rd, Columbus, OH 43214');
  await line.missCall(newCaller);
  await line.text(newCaller, 'Our dishwasher is full of water and beeping');
  await line.text(
    tenant,
    'The washer is working great. Do you also clean dryer vents?',
  );
}
