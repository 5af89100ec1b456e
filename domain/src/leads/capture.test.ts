import fc from 'fast-check';
import { keywordIn } from '../texts';
import { needAfter } from './capture';
import { leadFields } from './lead';

const nothing = { problem: null, address: null };

test.each([
  ["washer won't stop", "washer won't stop", null],
  [
    "Washer won't drain. 418 Alder St, Columbus, OH 43215",
    "Washer won't drain.",
    '418 Alder St, Columbus, OH 43215',
  ],
  ['Dryer has no heat, 12 Oak St', 'Dryer has no heat', '12 Oak St'],
  [
    "fridge is warm, we're at 77 n high street apt 4b",
    'fridge is warm',
    '77 n high street apt 4b',
  ],
  [
    '418 Alder St, Columbus. The oven will not light',
    'The oven will not light',
    '418 Alder St, Columbus',
  ],
  ['418 Alder St, Washer is leaking', 'Washer is leaking', '418 Alder St'],
  [
    'Oven is dead\n9 W 5th Ave #2\nThanks',
    'Oven is dead Thanks',
    '9 W 5th Ave #2',
  ],
  ['My address is 2 Old Mill Drive', null, '2 Old Mill Drive'],
  ['418 alder st columbus', null, '418 alder st columbus'],
  [
    '2 year old LG direct drive washer shows error 21',
    '2 year old LG direct drive washer shows error 21',
    null,
  ],
  ['Needs 1 new drive belt', 'Needs 1 new drive belt', null],
  ['Hi there!', null, null],
])('%j is read as a problem and an address', (text, problem, address) => {
  expect(needAfter(nothing, text)).toEqual({ problem, address });
});

test.each([
  ['418 Broadway', 'Leaks', '418 Broadway'],
  ["It's 1200 Camino Peña, Tucson", 'Leaks', '1200 Camino Peña, Tucson'],
  ['418 Alder St\nColumbus OH', 'Leaks', '418 Alder St, Columbus OH'],
  ['3 days now, from the door', 'Leaks\n3 days now, from the door', null],
  ['come at 3 pm', 'Leaks\ncome at 3 pm', null],
])('asked for the address, %j', (text, problem, address) => {
  expect(needAfter({ problem: 'Leaks', address: null }, text)).toEqual({
    problem,
    address,
  });
});

test('whatever is texted can be stored', () => {
  const text = fc.array(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\0', '\ud83d', ' 12 Oak St ', 'x'.repeat(600)),
    ),
  );
  fc.assert(
    fc.property(fc.array(text), texts => {
      const need = texts
        .map(parts => parts.join(''))
        .reduce(needAfter, nothing);
      expect(leadFields.problem.parse(need.problem)).toBe(need.problem);
      expect(leadFields.address.parse(need.address)).toBe(need.address);
    }),
    { seed: 7 },
  );
});

test('only a whole message is a keyword', () => {
  for (const text of [
    ' Stop. ',
    'STOPALL',
    'quit',
    'End',
    'revoke',
    'Opt out',
    'opt-out',
    'Cancel!',
    'UNSUBSCRIBE',
  ])
    expect(keywordIn(text)).toBe('stop');
  for (const text of [
    "washer won't stop",
    'stop by at 3',
    'help, it is flooding',
    'constructor',
    '',
  ])
    expect(keywordIn(text)).toBeUndefined();
});
