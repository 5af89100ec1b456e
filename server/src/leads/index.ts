import type { ServerFeature } from '../feature';
import { testTextBack } from './textBackTest';
import { receivePhoneEvent } from './webhook';

export const leadsFeature: ServerFeature = {
  routes: [receivePhoneEvent, testTextBack],
};
