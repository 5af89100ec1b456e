import { formatCount, type ImportKind } from '@pilotlight/domain';
import {
  Card,
  ListRow,
  Notice,
  Section,
  Text,
} from '../../../shared/components';
import { counted, lists } from '../lists';
import { ColumnChoices, columnName, type ChoiceProps } from './ColumnChoices';
import { Problems } from './Problems';

const mostLines = 8;

export function Preview({
  kind,
  ...choice
}: ChoiceProps & { kind: ImportKind }) {
  const { entity, vocabulary } = lists[kind];
  const { created, skipped, samples, obstacle, columns } = choice.report;
  const unused = columns.flatMap((column, index) =>
    column.example && !column.role ? columnName(column, index) : [],
  );
  return (
    <>
      {obstacle ? (
        <Notice tone="warning" message={obstacle} />
      ) : (
        <Notice
          title={
            created > 0
              ? `${counted(created, entity.noun)} to add`
              : `This file has no new ${kind}`
          }
          message={`${skipped > 0 ? `${formatCount(skipped)} will be skipped. ` : ''}Nothing has been saved yet.`}
        />
      )}
      {created > 0 && unused.length > 0 && (
        <Notice
          tone="neutral"
          message={`Not imported: ${unused.join(', ')}. You can change that under Columns.`}
        />
      )}
      {samples.length > 0 && (
        <Section
          title="How they will look"
          hint={
            created > samples.length ? `The first ${samples.length}` : undefined
          }
        >
          <Card rows>
            {samples.map(({ row, title, details }) => (
              <ListRow key={row} title={title}>
                <Text variant="caption" tone="muted" numberOfLines={mostLines}>
                  {details.join('\n')}
                </Text>
              </ListRow>
            ))}
          </Card>
        </Section>
      )}
      <Problems report={choice.report} />
      <ColumnChoices vocabulary={vocabulary} {...choice} />
    </>
  );
}
