import type { FullShop } from '.';
import { succeeded } from '../account';
import { newHousehold } from '../shop';

export async function fillErasure({ owner }: FullShop) {
  const { ids, intents } = newHousehold({
    name: 'Wade Foster',
    phone: '+16145550111',
  });
  await owner.save(...intents);
  succeeded(await owner.post(`/customers/${ids.customerId}/erase`));
}
