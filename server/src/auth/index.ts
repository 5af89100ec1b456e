import type { ServerFeature } from '../feature';
import { refresh, signIn, signOut, signUp } from './routes';
import { forgetExpiredSignIns } from './tasks';

export { authenticate, confirmAccess } from './accessTokens';
export { hashPassword, isPassword, storePassword } from './passwords';

export const authFeature: ServerFeature = {
  routes: [signUp, signIn, refresh, signOut],
  tasks: [forgetExpiredSignIns],
};
