export const lineCategories = [
  'labor',
  'part',
  'serviceCall',
  'trip',
  'shopFee',
  'appliance',
] as const;
export type LineCategory = (typeof lineCategories)[number];

export const lineCategoryLabels: Record<LineCategory, string> = {
  labor: 'Labor',
  part: 'Parts',
  serviceCall: 'Service call',
  trip: 'Trip',
  shopFee: 'Shop fee',
  appliance: 'Appliance',
};

export const isGoods = ({ category }: { category: LineCategory }) =>
  category === 'part' || category === 'appliance';

export function byCategory<T>(valueFor: (category: LineCategory) => T) {
  const entries = lineCategories.map(category => [
    category,
    valueFor(category),
  ]);
  return Object.fromEntries(entries) as Record<LineCategory, T>;
}
