import {
  addOnsWith,
  editShop,
  isSwitchedOn,
  type AddOn,
} from '@pilotlight/domain';
import { save, useShop } from '../../../services/sync';

export function useSwitch(addOn: AddOn | undefined) {
  const shop = useShop();
  return (
    addOn && {
      value: isSwitchedOn(shop, addOn),
      onChange: (isOn: boolean) =>
        save(
          editShop.with({ id: shop.id, addOns: addOnsWith(shop, addOn, isOn) }),
        ),
    }
  );
}
