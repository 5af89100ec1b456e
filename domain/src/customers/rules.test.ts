import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  Address,
  Appliance,
  Customer,
  deleteAddress,
  deleteAppliance,
  deleteCustomer,
  editCustomer,
  Job,
} from '@pilotlight/domain';
import { ShopInMemory } from '../../../test/support/shopInMemory';

test('one number is kept once, however it was typed', () => {
  const shop = new ShopInMemory();
  const id = randomUUID();
  shop.save(
    shop.owner,
    addCustomer.with({
      id,
      name: ' Pat Lee ',
      phones: ['(614) 555-0142', '614.555.0142'],
      email: ' ',
    }),
  );
  expect(shop.rows.find(Customer, id)).toMatchObject({
    name: 'Pat Lee',
    phones: ['+16145550142'],
    email: null,
  });
  expect(() =>
    shop.save(shop.owner, editCustomer.with({ id, phones: ['555'] })),
  ).toThrow('area code');
});

test('deleting a customer takes all of theirs, unless they were billed', () => {
  const shop = new ShopInMemory();
  const [billed, unbilled] = [shop.book(), shop.book()];
  shop.bill({ jobId: billed.id });

  expect(() =>
    shop.save(shop.owner, deleteCustomer.with({ id: billed.ids.customerId })),
  ).toThrow('Archive them instead');
  shop.save(shop.owner, deleteCustomer.with({ id: unbilled.ids.customerId }));
  for (const entity of [Address, Appliance, Job])
    expect(shop.rows.all<any>(entity)).toMatchObject([
      { customerId: billed.ids.customerId },
    ]);
});

test('an address or appliance with a history says why it stays', () => {
  const shop = new ShopInMemory();
  const { ids } = shop.book();
  expect(() =>
    shop.save(shop.owner, deleteAppliance.with({ id: ids.applianceId })),
  ).toThrow('cannot be deleted while it has job');
  expect(() =>
    shop.save(shop.owner, deleteAddress.with({ id: ids.addressId })),
  ).toThrow('cannot be deleted while it has appliance');
});

test('editing needs the permission to dispatch, and exempting from tax the one to change prices', () => {
  const shop = new ShopInMemory();
  const id = shop.book().ids.customerId;
  const dispatcher = shop.hire('tech', {
    permissions: ['seeAllJobs', 'dispatch'],
  });
  expect(() =>
    shop.save(shop.hire('tech'), editCustomer.with({ id, name: 'X' })),
  ).toThrow('permission');
  expect(() =>
    shop.save(dispatcher, editCustomer.with({ id, taxExempt: true })),
  ).toThrow('permission');
  shop.save(dispatcher, editCustomer.with({ id, archived: true }));
  expect(shop.rows.find(Customer, id).archived).toBe(true);
});
