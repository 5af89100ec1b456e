import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      CreateShop: undefined;
      ResetPassword: undefined;
      Join: { code?: string } | undefined;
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
    ResetPassword: {
      path: 'reset-password',
      title: 'Reset your password',
      signedOut: true,
      whenSignedIn:
        'To reset a forgotten password, sign out first. If you know yours, you can change it under More, in My account.',
      load: () => import('./screens/ResetPasswordScreen'),
    },
    Join: {
      path: 'join',
      title: 'Join your shop',
      signedOut: true,
      whenSignedIn:
        'This invitation is for another account. To accept it on this device, sign out first.',
      load: () => import('./screens/JoinScreen'),
    },
  },
};
