import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  defaultPermissions,
  grantOf,
  permissionProblem,
  permissions,
  permissionTable,
  unusualPermissions,
  withSwitch,
} from '.';

it.each(['office', 'tech'] as const)(
  'leaves %s with a set that can be granted, after any flips',
  role => {
    const switches = permissions.filter(one => grantOf(role, one) !== 'never');
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.constantFrom(...switches), fc.boolean())),
        flips => {
          let held = defaultPermissions(role);
          for (const [permission, isOn] of flips) {
            held = withSwitch(held, permission, isOn);
            expect([
              held.includes(permission),
              permissionProblem(role, held),
            ]).toEqual([isOn, null]);
          }
        },
      ),
      { seed: 3 },
    );
  },
);

it('names what differs from the role, either way', () => {
  expect(
    unusualPermissions({
      id: null,
      role: 'tech',
      permissions: ['writeInvoices', 'voidInvoices'],
    }),
  ).toEqual(['takePayments', 'voidInvoices']);
});

it('is the table that the manual gives owners', () => {
  const rows = readFileSync('docs/permissions.md', 'utf8')
    .split('\n')
    .map(line =>
      line
        .split('|')
        .slice(1, 4)
        .map(cell => cell.trim()),
    );
  for (const { label, office, tech } of Object.values(permissionTable))
    expect(rows).toContainEqual([label, office, tech]);
});
