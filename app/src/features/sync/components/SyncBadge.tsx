import type { Entity } from '@pilotlight/domain';
import { useRowSync } from '../../../services/sync';
import { Badge, type BadgeProps } from '../../../shared/components';

const badges = {
  pending: {
    label: 'Pending sync',
    tone: 'warning',
    icon: 'cloud-upload-outline',
  },
  failed: { label: 'Sync failed', tone: 'danger', icon: 'alert-circle' },
} satisfies Record<string, BadgeProps>;

/** Marks a row that has unsent or refused work. Draws nothing once it has synced. */
export function SyncBadge({ entity, id }: { entity: Entity; id: string }) {
  const state = useRowSync(entity, id);
  return state === 'synced' ? null : <Badge {...badges[state]} />;
}
