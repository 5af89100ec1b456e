import type { Feature } from '../core';
import { editShop } from './rules';
import { Shop } from './shop';

export * from './hours';
export * from './rules';
export * from './shop';

export const shopFeature: Feature = { entities: [Shop], rules: [editShop] };
