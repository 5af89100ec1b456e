import { documentStatusLabel, type Document } from '@pilotlight/domain';
import { Badge } from '../../../shared/components';
import { statusTones } from '../looks';

export function DocumentBadge({
  document: { status },
}: {
  document: Document;
}) {
  return (
    <Badge label={documentStatusLabel(status)} tone={statusTones[status]} />
  );
}
