export interface Repair {
  appliance: string;
  problem: string;
  finding: string;
  labor: string;
  laborCents: number;
  part: string;
  partCents: number;
}

const repair = (
  appliance: string,
  problem: string,
  finding: string,
  part: string,
  laborCents: number,
  partCents: number,
): Repair => ({
  appliance,
  problem,
  finding,
  labor: `Replace ${part.toLowerCase()}`,
  laborCents,
  part,
  partCents,
});

// prettier-ignore
export const repairs = [
  repair('Washer', 'Won’t drain, tub is full of water', 'Pump impeller broken by a coin. Ran two rinse cycles.', 'Drain pump', 12_900, 6450),
  repair('Washer', 'Stops mid-cycle and the lid stays locked', 'Lid lock open circuit. Recalibrated after fitting.', 'Lid lock', 9900, 5825),
  repair('Dryer', 'Tumbles but no heat', 'Element burned through. Vent was half blocked, advised cleaning.', 'Heating element', 11_900, 7200),
  repair('Dryer', 'Loud squeal while running', 'Idler seized and belt frayed. Cleaned out the cabinet.', 'Belt and idler', 10_900, 3900),
  repair('Refrigerator', 'Freezer is cold but the fridge is warm', 'Evaporator fan dead. Holding 37° when I left.', 'Evaporator fan', 14_900, 8875),
  repair('Refrigerator', 'Ice maker has stopped', 'Inlet valve not opening. Filter is overdue too.', 'Water inlet valve', 11_900, 5450),
  repair('Dishwasher', 'Leaks at the front of the door', 'Gasket split at the lower corner. Re-leveled the unit.', 'Door gasket', 8900, 3475),
  repair('Dishwasher', 'Dishes come out dirty', 'Wash motor weak. Cleared both spray arms.', 'Circulation pump', 15_900, 12_400),
  repair('Range', 'Oven takes forever to light', 'Igniter drawing 2.4 amps. Checked for gas leaks.', 'Oven igniter', 10_900, 4650),
  repair('Microwave', 'Trips the breaker when the door opens', 'Door switch shorted. Leakage test passed.', 'Door switch', 8900, 1895),
  repair('Range', 'Burners click but won’t light', 'Spark module dead. Cleaned the burner caps.', 'Spark module', 9900, 6150),
  repair('Microwave', 'Turntable has stopped', 'Motor winding open. Leakage test passed.', 'Turntable motor', 8900, 2875),
];

export const brands = [
  'Whirlpool',
  'GE',
  'Samsung',
  'LG',
  'Maytag',
  'Frigidaire',
  'Bosch',
  'Kenmore',
];

export const serviceCall = {
  name: 'Service call and diagnosis',
  priceCents: 9500,
};

// prettier-ignore
export const streets = [
  'Alder St', 'Quarry Rd', 'Linden Ave', 'Maple Canyon Dr', 'Foxglove Ct', 'Kenwick Rd', 'Tamarack Blvd', 'Orchard Ln',
  'Sycamore Pl', 'Millbrook Way', 'Chestnut St', 'Harrow Gate Dr', 'Juniper Ct', 'Weber Rd', 'Old Mill Run', 'Birchwood Ave',
];

export const neighborhoods = [
  { place: 'Columbus, OH 43214', lat: 40.052, lng: -83.017 },
  { place: 'Worthington, OH 43085', lat: 40.098, lng: -83.014 },
  { place: 'Dublin, OH 43017', lat: 40.112, lng: -83.125 },
  { place: 'Westerville, OH 43081', lat: 40.114, lng: -82.908 },
  { place: 'Gahanna, OH 43230', lat: 40.033, lng: -82.874 },
  { place: 'Hilliard, OH 43026', lat: 40.028, lng: -83.151 },
];
