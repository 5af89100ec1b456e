import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { formatPhone } from '.';

test('a North American number is written as the library would write it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2e9, max: 1e10 - 1 }), digits => {
      const phone = `+1${digits}`;
      expect(formatPhone(phone)).toBe(
        parsePhoneNumberFromString(phone).formatNational(),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('any other number keeps its country, or stays as it was typed', () => {
  expect(['+442079460958', '555-0177 x2'].map(formatPhone)).toEqual([
    '+44 20 7946 0958',
    '555-0177 x2',
  ]);
});
