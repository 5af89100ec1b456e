import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      CreateShop: undefined;
    }
  }
}

export const auth: Feature = {
  screens: {
    SignIn: {
      path: 'sign-in',
      title: 'Sign in',
      signedOut: true,
      load: () => import('./screens/SignInScreen'),
    },
    CreateShop: {
      path: 'create-shop',
      title: 'Create your shop',
      signedOut: true,
      load: () => import('./screens/CreateShopScreen'),
    },
  },
};
