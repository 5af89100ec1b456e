import { rulebook, signUpInput } from '@pilotlight/domain';

const fields = [
  ...rulebook.rules.flatMap(({ input }) => Object.entries(input.shape ?? {})),
  ...Object.entries(signUpInput.shape.shop.shape),
];

it('checks only the start of a list or record that is far too long, in every rule', () => {
  const long = Array(2000).fill(true);
  const slow = fields.filter(([, schema]) =>
    [long, { ...long }].some(
      value => schema.safeParse(value).error?.issues.length > 1000,
    ),
  );
  expect(fields.length).toBeGreaterThan(100);
  expect(slow.map(([name]) => name)).toEqual([]);
});
