import type { ServerFeature } from '../feature';
import { handInQueue } from './handingIn';
import {
  decideOnHandIn,
  forgetDecidedHandIns,
  readHandIn,
} from './handInReview';
import { inviteAgain, listInvitations } from './invitations';
import { createUser, updateUser } from './routes';

export const peopleFeature: ServerFeature = {
  routes: [
    createUser,
    updateUser,
    inviteAgain,
    listInvitations,
    handInQueue,
    readHandIn,
    decideOnHandIn,
  ],
  tasks: [forgetDecidedHandIns],
};
