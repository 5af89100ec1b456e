import {
  factLine,
  formatDay,
  formatInstant,
  JobNote,
  localDay,
  shopOf,
  sortedBy,
  User,
  Visit,
  visitOutcomeLabels,
  type Rows,
} from '@pilotlight/domain';
import { useRows, useToday } from '../../../services/sync';
import { IconTile, Row, Stack, Text } from '../../../shared/components';

const looks = {
  note: { icon: 'chatbox-outline', tone: 'neutral' },
  completed: { icon: 'checkmark', tone: 'success' },
  needsParts: { icon: 'cube-outline', tone: 'warning' },
  nobodyHome: { icon: 'home-outline', tone: 'warning' },
} as const;

function entriesOf(rows: Rows, jobId: string, today: string) {
  const { timezone } = shopOf(rows);
  const byline = (userId: string | null, when: string) =>
    factLine(rows.find(User, userId)?.name, when);
  const notes = rows
    .where(JobNote, 'jobId', jobId)
    .map(({ id, at, text, authorId }) => ({
      id,
      at,
      text,
      look: looks.note,
      byline: byline(authorId, formatInstant(at, timezone, today)),
    }));
  const visits = rows
    .where(Visit, 'jobId', jobId)
    .map(({ id, at, date, outcome, techId }) => ({
      id,
      at,
      text: `Visit: ${visitOutcomeLabels[outcome].toLowerCase()}`,
      look: looks[outcome],
      // The time at which the office closed a trip on a later day is not the trip's.
      byline: byline(
        techId,
        localDay(at, timezone) > date
          ? formatDay(date, today)
          : formatInstant(at, timezone, today),
      ),
    }));
  return sortedBy([...notes, ...visits], entry => entry.at);
}

/** A job's notes and finished trips, in the order in which they happened. */
export function Timeline({ jobId }: { jobId: string }) {
  const today = useToday();
  return useRows(rows => entriesOf(rows, jobId, today), [jobId, today]).map(
    ({ id, text, look, byline }) => (
      <Row key={id} gap="md" align="flex-start">
        <IconTile round size={32} {...look} />
        <Stack grow gap="xxs">
          <Text selectable variant={look === looks.note ? 'body' : 'strong'}>
            {text}
          </Text>
          <Text variant="caption" tone="muted">
            {byline}
          </Text>
        </Stack>
      </Row>
    ),
  );
}
