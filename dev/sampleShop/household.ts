import {
  addAddress,
  addAppliance,
  addCustomer,
  type Intent,
} from '@pilotlight/domain';
import { brands, neighborhoods, repairs, streets } from './trade';

export interface Household {
  ids: { customerId: string; addressId: string; applianceId: string };
  applianceType: string;
  intents: Intent[];
}

const areaCodes = ['614', '380', '740', '220', '937', '513', '419', '330'];

/** An invented customer. Every number is in the 555-01xx range, which reaches nobody. */
export function inventHousehold(
  chance: Chance.Chance,
  area: (typeof neighborhoods)[number],
): Household {
  const [customerId, addressId, applianceId] = [
    chance.guid(),
    chance.guid(),
    chance.guid(),
  ];
  const name = chance.name({ nationality: 'en' });
  const near = (degrees: number) =>
    Number((degrees + chance.floating({ min: -0.028, max: 0.028 })).toFixed(5));
  const code = (length: number) =>
    chance.string({ length, pool: 'ACDEFHKMRTW0123456789' });
  const applianceType = chance.pickone(repairs).appliance;
  return {
    ids: { customerId, addressId, applianceId },
    applianceType,
    intents: [
      addCustomer.with({
        id: customerId,
        name,
        phones: [
          `+1${chance.pickone(areaCodes)}55501${chance.string({ length: 2, pool: '0123456789' })}`,
        ],
        email: chance.bool({ likelihood: 70 })
          ? `${name.toLowerCase().replace(/[^a-z]+/g, '.')}@example.com`
          : null,
      }),
      addAddress.with({
        id: addressId,
        customerId,
        line: `${chance.integer({ min: 12, max: 6800 })} ${chance.pickone(streets)}, ${area.place}`,
        lat: near(area.lat),
        lng: near(area.lng),
      }),
      addAppliance.with({
        id: applianceId,
        customerId,
        addressId,
        type: applianceType,
        brand: chance.pickone(brands),
        model: code(9),
        serial: code(10),
      }),
    ],
  };
}
