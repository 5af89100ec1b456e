import { timezoneNames } from '@pilotlight/domain';
import type { Option } from '../ui/Option';

const familiar = new Map([
  ['America/New_York', 'Eastern Time'],
  ['America/Chicago', 'Central Time'],
  ['America/Denver', 'Mountain Time'],
  ['America/Phoenix', 'Arizona Time'],
  ['America/Los_Angeles', 'Pacific Time'],
  ['America/Anchorage', 'Alaska Time'],
  ['Pacific/Honolulu', 'Hawaii Time'],
]);

/** Every time zone, with those of the United States first. */
export function timezoneOptions(): Option<string>[] {
  return [...new Set([...familiar.keys(), ...timezoneNames()])].map(value => {
    const [city = value, ...region] = value
      .replace(/_/g, ' ')
      .split('/')
      .reverse();
    const name = familiar.get(value);
    return {
      value,
      label: name ?? city,
      hint: name ? city : region.join(', '),
    };
  });
}
