import {
  formatCount,
  type ImportProblem,
  type ImportReport,
} from '@pilotlight/domain';
import { useMemo } from 'react';
import { ListRow, LongCard, Section, Text } from '../../../shared/components';

const sections: {
  outcome: ImportProblem['outcome'];
  title: string;
  hint: string;
}[] = [
  {
    outcome: 'leftOut',
    title: 'Left out',
    hint: 'Put these right in the file and import it again. Nothing is added twice.',
  },
  {
    outcome: 'partly',
    title: 'Worth a look',
    hint: 'These come in, but not quite as they stand.',
  },
  {
    outcome: 'alreadyThere',
    title: 'Already here',
    hint: 'What you have stays as it is.',
  },
];

const firstShown = 5;
const mostPassedOver = 12;

export function Problems({
  report: { problems, passedOver },
}: {
  report: ImportReport;
}) {
  const groups = useMemo(() => {
    const items = problems.map((problem, index) => ({
      ...problem,
      id: String(index),
    }));
    return sections
      .map(section => ({
        ...section,
        items: items.filter(({ outcome }) => outcome === section.outcome),
      }))
      .filter(group => group.items.length > 0);
  }, [problems]);
  const unlisted = passedOver.length - mostPassedOver;

  return (
    <>
      {groups.map(({ title, hint, items }) => (
        <Section
          key={title}
          title={`${title} (${formatCount(items.length)})`}
          hint={hint}
        >
          <LongCard
            items={items}
            first={firstShown}
            renderItem={({ row, reason }) => (
              <ListRow title={`Row ${row}`}>
                <Text variant="caption" tone="muted">
                  {reason}
                </Text>
              </ListRow>
            )}
          />
        </Section>
      ))}
      {passedOver.length > 0 && (
        <Text variant="caption" tone="muted">
          Rows passed over as titles or totals:{' '}
          {passedOver.slice(0, mostPassedOver).join(', ')}
          {unlisted > 0 && ` and ${formatCount(unlisted)} more`}.
        </Text>
      )}
    </>
  );
}
