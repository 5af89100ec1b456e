import type { TakingMethod } from '@pilotlight/domain';
import type { IconName } from '../../shared/components';

export const methodIcons: Record<TakingMethod, IconName> = {
  cash: 'cash-outline',
  check: 'reader-outline',
  card: 'card-outline',
  warranty: 'shield-checkmark-outline',
};
