import * as domain from '@pilotlight/domain';
import {
  addDays,
  CommissionRule,
  OvertimeRule,
  TimeEntry,
  type Intent,
} from '@pilotlight/domain';
import type { Mind } from './deeds';

const running = ({ any }: Mind) => any(TimeEntry, shift => !shift.clockOut).id;

const timeAndRules: ((mind: Mind) => Intent)[] = [
  ({ id, today, chance }) =>
    domain.addShift.with({
      id: id(),
      clockIn: `${addDays(today, -1)}T14:00:00Z`,
      clockOut: chance.pickone([null, `${addDays(today, -1)}T22:00:00Z`]),
    }),
  mind =>
    domain.editShift.with({
      id: running(mind),
      ...mind.chance.pickone([
        { onBreak: true },
        { onBreak: false },
        { clockOut: `${mind.today}T01:00:00Z` },
      ]),
    }),
  ({ any, chance }) =>
    chance.bool({ likelihood: 70 })
      ? domain.approvalOf(any(TimeEntry, domain.awaitsApproval))
      : domain.deleteShift.with({ id: any(TimeEntry).id }),
  ({ any, id, chance }) =>
    chance.bool()
      ? domain.setOvertimeRule.with({
          id: id(),
          weeklyHours: 40,
          multiplier: 1.5,
        })
      : domain.editOvertimeRule.with({
          id: any(OvertimeRule).id,
          dailyHours: chance.pickone([8, null]),
        }),
  ({ any, id, chance }) => {
    const values = {
      jobType: chance.pickone(['Repair', 'Installation']),
      pct: chance.integer({ min: 1, max: 40 }),
    };
    if (chance.bool())
      return domain.setCommissionRule.with({ id: id(), ...values });
    const rule = chance.bool()
      ? domain.editCommissionRule
      : domain.deleteCommissionRule;
    return rule.with({ id: any(CommissionRule).id, ...values });
  },
];

export const payDeeds = timeAndRules.map((deed): [number, typeof deed] => [
  1,
  deed,
]);
