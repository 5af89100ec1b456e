import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  deleteCustomer,
  deletePhoto,
  Job,
  Photo,
  photoLimits,
} from '..';
import { ShopInMemory } from '../../../test/support/shopInMemory';

function aJob() {
  const shop = new ShopInMemory();
  const [tech, helper] = [shop.hire('tech'), shop.hire('tech')];
  const { id: jobId, ids } = shop.book({
    techId: tech.id,
    helperIds: [helper.id],
  });
  const snap = (actor, id = randomUUID()) => {
    shop.save(actor, addPhoto.with({ id, jobId }));
    return id;
  };
  return {
    shop,
    tech,
    helper,
    ids,
    snap,
    listed: () => shop.rows.find(Job, jobId).photos,
  };
}

test('a job lists its crew’s photos, which only their author or the office deletes', () => {
  const { shop, tech, helper, snap, listed } = aJob();
  const [first, second, third] = [snap(tech), snap(helper), snap(tech)];
  expect(listed()).toEqual([first, second, third]);
  expect(() => snap(shop.hire('tech'))).toThrow(/not assigned to you/);
  expect(() => shop.save(helper, deletePhoto.with({ id: first }))).toThrow(
    /Only the office/,
  );

  shop.save(helper, deletePhoto.with({ id: second }));
  shop.save(shop.owner, deletePhoto.with({ id: third }));

  expect(listed()).toEqual([first]);
});

test('a job takes only so many photos', () => {
  const { tech, snap } = aJob();
  for (let count = 0; count < photoLimits.perJob; count++) snap(tech);
  expect(() => snap(tech)).toThrow(/at most 200 photos/);
});

test('photos leave with their customer', () => {
  const { shop, tech, ids, snap } = aJob();
  snap(tech);
  shop.save(shop.owner, deleteCustomer.with({ id: ids.customerId }));
  expect(shop.rows.all(Photo)).toEqual([]);
});
