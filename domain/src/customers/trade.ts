// What a shop is called about most. Each is one tap in a form, and anything else can be typed.

const problemsByType = new Map([
  [
    'Washer',
    [
      'Won’t drain',
      'Won’t spin',
      'Leaking',
      'Won’t start',
      'Noisy',
      'Won’t fill',
      'Error code',
    ],
  ],
  [
    'Dryer',
    [
      'No heat',
      'Won’t start',
      'Won’t tumble',
      'Slow to dry',
      'Noisy',
      'Burning smell',
    ],
  ],
  [
    'Refrigerator',
    [
      'Not cooling',
      'No ice',
      'Leaking',
      'Noisy',
      'Frost build-up',
      'Freezing food',
    ],
  ],
  [
    'Dishwasher',
    [
      'Won’t drain',
      'Not cleaning',
      'Leaking',
      'Won’t start',
      'Not drying',
      'Error code',
    ],
  ],
  [
    'Range',
    [
      'Oven won’t heat',
      'Burner won’t light',
      'Burner won’t heat',
      'Wrong temperature',
      'Error code',
    ],
  ],
  [
    'Oven',
    ['No heat', 'Wrong temperature', 'Door stuck', 'Broiler out', 'Error code'],
  ],
  [
    'Cooktop',
    [
      'Burner won’t light',
      'Burner won’t heat',
      'Keeps clicking',
      'Cracked glass',
    ],
  ],
  [
    'Microwave',
    ['No heat', 'No power', 'Sparking', 'Turntable stuck', 'Door won’t latch'],
  ],
  ['Freezer', ['Not freezing', 'Frost build-up', 'Leaking', 'Noisy']],
  ['Ice maker', ['No ice', 'Leaking', 'Won’t drain', 'Noisy']],
  ['Disposal', ['Jammed', 'Leaking', 'No power', 'Won’t drain']],
]);

const anyApplianceProblems = [
  'Won’t start',
  'No power',
  'Leaking',
  'Noisy',
  'Error code',
];

export const applianceTypes = Array.from(problemsByType.keys());

export const applianceBrands = [
  'Whirlpool',
  'GE',
  'Samsung',
  'LG',
  'Maytag',
  'Frigidaire',
  'Kenmore',
  'KitchenAid',
  'Bosch',
  'Amana',
  'Electrolux',
  'Speed Queen',
];

export const commonProblems = (applianceType: string) =>
  problemsByType.get(applianceType) ?? anyApplianceProblems;
