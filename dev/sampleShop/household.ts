import {
  addAddress,
  addAppliance,
  addCustomer,
  distinct,
  type Intent,
} from '@pilotlight/domain';
import { brands, neighborhoods, repairs, streets } from './trade';

export interface Household {
  ids: { customerId: string; addressId: string; applianceId: string };
  applianceType: string;
  intents: Intent[];
}

const nearby = [614, 380, 740, 220, 937, 513, 419, 330];
/** The demo's own stories use this one. */
const reserved = 216;
const areaCodes = distinct([
  ...nearby,
  ...Array.from({ length: 599 }, (_, index) => 201 + index),
]).filter(code => code !== reserved && code % 100 !== 11);

const numbersGiven = new WeakMap<Chance.Chance, number>();

/** One that no other customer of this shop has. From 555-0101 to 555-0199, they reach nobody. */
function nextPhone(chance: Chance.Chance) {
  const given = numbersGiven.get(chance) ?? 0;
  numbersGiven.set(chance, given + 1);
  const areaCode = areaCodes[Math.floor(given / 99) % areaCodes.length];
  return `+1${areaCode}5550${101 + ((given * 37) % 99)}`;
}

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
        phones: [nextPhone(chance)],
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
