import { changesOf, User } from '@pilotlight/domain';
import type { ServerFeature } from '../feature';
import { changePassword, listDevices, signOutDevice } from './accountRoutes';
import {
  acceptInvitation,
  askForReset,
  readInvitation,
  resetPassword,
} from './codeRoutes';
import { cancelCodes } from './codes';
import { mailResetCode } from './resetMail';
import { refresh, signIn, signInOptions, signOut, signUp } from './routes';
import { forgetExpiredSignIns } from './tasks';

export { authenticate, confirmAccess } from './accessTokens';
export { confirmPassword } from './accountRoutes';
export { cancelCodes, issueCode, randomCode } from './codes';
export { presentedToken, refreshTokenBody } from './cookie';
export { hashPassword, replacePassword } from './passwords';
export { findSession, signedOut } from './sessions';

export const authFeature: ServerFeature = {
  routes: [
    signInOptions,
    signUp,
    signIn,
    refresh,
    signOut,
    askForReset,
    resetPassword,
    readInvitation,
    acceptInvitation,
    changePassword,
    listDevices,
    signOutDevice,
  ],
  tasks: [forgetExpiredSignIns, mailResetCode],
  // A code that went to a mistyped address must die when the address is put right.
  async afterWrite({ sql, changes }) {
    for (const { before, after } of changesOf(User, changes)) {
      if (before && (before.email !== after?.email || !after.active))
        await cancelCodes(sql, before);
    }
  },
};
