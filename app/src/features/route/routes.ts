import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyDay: undefined;
    }
  }
}

export const route: Feature = {
  screens: {
    MyDay: {
      path: 'my-day',
      title: 'My Day',
      load: () => import('./screens/MyDayScreen'),
      menu: {
        section: 'Work',
        label: 'My Day',
        icon: 'today-outline',
        hint: 'Your own stops, in driving order',
      },
    },
  },
};
