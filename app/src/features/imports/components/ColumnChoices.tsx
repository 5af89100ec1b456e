import type {
  ImportChoices,
  ImportColumn,
  ImportReport,
  Vocabulary,
} from '@pilotlight/domain';
import { Card, Section, Select, Toggle } from '../../../shared/components';

export const columnName = ({ heading }: ImportColumn, index: number) =>
  heading || `Column ${index + 1}`;

export interface ChoiceProps {
  report: ImportReport;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export function ColumnChoices({
  vocabulary,
  report,
  choices,
  onChange,
}: ChoiceProps & { vocabulary: Vocabulary }) {
  const roles =
    choices.columns?.split(',') ?? report.columns.map(({ role }) => role ?? '');
  const options = [
    { value: '', label: 'Leave out' },
    ...Object.entries(vocabulary.roles).map(([value, { label }]) => ({
      value,
      label,
    })),
  ];
  const choose = (index: number, role: string) =>
    onChange({
      ...choices,
      columns: roles.map((old, at) => (at === index ? role : old)).join(),
    });

  return (
    <Section
      title="Columns"
      hint="Check what each one holds. Empty columns are not shown."
    >
      <Card gap="lg">
        {report.sheets.length > 1 && (
          <Select
            label="Sheet"
            hint="One sheet is imported at a time."
            options={report.sheets.map(name => ({ value: name, label: name }))}
            value={choices.sheet ?? report.sheet}
            onChange={sheet => onChange({ sheet })}
          />
        )}
        <Toggle
          label="The columns have headings"
          value={choices.headings ?? report.headings}
          onChange={headings => onChange({ ...choices, headings })}
        />
        {report.columns.map(
          (column, index) =>
            !!column.example && (
              <Select
                key={index}
                label={columnName(column, index)}
                hint={`Such as “${column.example}”`}
                options={options}
                value={roles[index] ?? ''}
                onChange={role => choose(index, role)}
              />
            ),
        )}
      </Card>
    </Section>
  );
}
