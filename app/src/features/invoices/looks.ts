import {
  lineCategories,
  lineCategoryLabels,
  type DocumentStatus,
  type LineCategory,
} from '@pilotlight/domain';
import { optionsOf, type IconName } from '../../shared/components';
import type { Tone } from '../../theme';

export const categoryIcons: Record<LineCategory, IconName> = {
  labor: 'construct-outline',
  part: 'cube-outline',
  serviceCall: 'home-outline',
  trip: 'car-outline',
  shopFee: 'storefront-outline',
  appliance: 'tv-outline',
};

export const categoryOptions = optionsOf(lineCategories, lineCategoryLabels);

export const statusTones: Record<DocumentStatus, Tone> = {
  Draft: 'neutral',
  Sent: 'info',
  Accepted: 'success',
  Declined: 'neutral',
  Open: 'brand',
  PartiallyPaid: 'warning',
  Paid: 'success',
  Void: 'neutral',
};
