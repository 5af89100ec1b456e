import { factLine, type Appliance } from '@pilotlight/domain';
import type { IconName } from '../../../shared/components';

const icons: [RegExp, IconName][] = [
  [/dish|disposal/i, 'restaurant-outline'],
  [/wash/i, 'water-outline'],
  [/dry/i, 'shirt-outline'],
  [/frig|fridge|freez|\bice|cooler/i, 'snow-outline'],
  [/microwave/i, 'flash-outline'],
  [/range|oven|cook|stove/i, 'flame-outline'],
];

export const applianceIcon = ({ type }: Pick<Appliance, 'type'>): IconName =>
  icons.find(([pattern]) => pattern.test(type))?.[1] ?? 'cube-outline';

/** What its rating plate says, as far as that is known. */
export const plateOf = ({ model, serial }: Appliance) =>
  factLine(model, serial && `Serial ${serial}`);
