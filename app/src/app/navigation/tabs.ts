import { sortedBy, type Person, type Role } from '@pilotlight/domain';
import type { IconName } from '../../shared/components';
import type { MenuItem } from '../../shared/navigation';
import { menuRank } from './menuOrder';
import { mayOpen, screens } from './screens';

export interface Tab {
  screen: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const looks = {
  Dispatch: { label: 'Dispatch', icon: 'grid-outline', activeIcon: 'grid' },
  Customers: {
    label: 'Customers',
    icon: 'people-outline',
    activeIcon: 'people',
  },
  Money: { label: 'Money', icon: 'wallet-outline', activeIcon: 'wallet' },
  Invoices: {
    label: 'Invoices',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
  },
  MyDay: { label: 'My Day', icon: 'today-outline', activeIcon: 'today' },
  Jobs: { label: 'Jobs', icon: 'construct-outline', activeIcon: 'construct' },
  TimeClock: { label: 'Time Clock', icon: 'time-outline', activeIcon: 'time' },
  More: {
    label: 'More',
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
  },
} satisfies Record<string, Omit<Tab, 'screen'>>;

const tabsByRole: Record<Role, (keyof typeof looks)[]> = {
  owner: ['Dispatch', 'Customers', 'Money', 'More'],
  office: ['Dispatch', 'Customers', 'Invoices', 'More'],
  tech: ['MyDay', 'Jobs', 'TimeClock', 'More'],
};

/** The route that holds the tabs. Every other screen is stacked over it. */
export const homeRoute = 'Home';

/** Behind the round "+". */
export const bookingScreen = 'BookJob';

export const tabsOf = (person: Person): Tab[] =>
  tabsByRole[person.role]
    .filter(screen => mayOpen(person, screen))
    .map(screen => ({ screen, ...looks[screen] }));

export const isTabOf = (person: Person | null, name: string) =>
  !!person && tabsOf(person).some(tab => tab.screen === name);

export const menuOf = (person: Person): MenuItem[] =>
  sortedBy(screens, ({ name }) => menuRank(name)).flatMap(({ name, menu }) =>
    menu && mayOpen(person, name) && !isTabOf(person, name)
      ? [{ ...menu, screen: name }]
      : [],
  );
