import { randomUUID } from 'node:crypto';
import { ShopInMemory } from './shopInMemory';
import {
  addDayOff,
  bookingsOn,
  editShop,
  Job,
  shopOf,
  techDaysOf,
} from '@pilotlight/domain';

// The shop's clock says 10 in the morning on this Monday.
export const [friday, monday, tuesday, wednesday] = [
  '2027-01-08',
  '2027-01-11',
  '2027-01-12',
  '2027-01-13',
];

export let shop: ShopInMemory;
export let ana: string;
export let ben: string;

export function openShop() {
  shop = new ShopInMemory();
  [ana, ben] = ['Ana', 'Ben'].map(
    name => shop.hire('tech', { name, capacityAM: 2, capacityPM: 2 }).id,
  );
}

export const save = (...intents) => shop.save(shop.owner, ...intents);
export const row = ({ id }) => shop.rows.find(Job, id);
export const book = (values = {}, place = {}) => row(shop.book(values, place));
export const at = (techId, date = monday, window: any = 'AM') => ({
  techId,
  date,
  window,
});
export const off = (userId, date = monday, window = null) =>
  save(addDayOff.with({ id: randomUUID(), userId, date, window }));
export const columns = (date = monday) =>
  techDaysOf(bookingsOn(shop.rows, date), date);
export const dayOf = userId => columns().find(({ user }) => user.id === userId);
export const changeShop = values =>
  save(editShop.with({ id: shopOf(shop.rows).id, ...values }));
