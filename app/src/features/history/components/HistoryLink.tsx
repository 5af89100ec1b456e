import { Card, ListRow } from '../../../shared/components';
import { useAppNavigation, useCanOpen } from '../../../shared/navigation';

/** Leads an owner to a record's history. For anyone else it draws nothing. */
export function HistoryLink({ recordId }: { recordId: string }) {
  const navigation = useAppNavigation();
  if (!useCanOpen()('History')) return null;
  return (
    <Card rows>
      <ListRow
        icon="footsteps-outline"
        tone="neutral"
        title="History"
        subtitle="Who changed what, and when"
        onPress={() => navigation.navigate('History', { recordId })}
      />
    </Card>
  );
}
