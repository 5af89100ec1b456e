import { Card, ListRow, Sheet } from '../../../../shared/components';
import type { DocumentStep } from '../../hooks/useDocumentSteps';

interface Props {
  title: string;
  steps: readonly DocumentStep[];
  onClose: () => void;
}

export function MoreSheet({ title, steps, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card rows>
        {steps.map(({ label, hint, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={hint}
            icon={icon}
            tone={tone}
            chevron={false}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
