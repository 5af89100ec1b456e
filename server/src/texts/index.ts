import type { ServerFeature } from '../feature';
import { rememberOptOuts } from './optOuts';
import { queueTexts, sendQueuedText } from './queuedTexts';

export { forgetOptOut, whoOptedOut } from './optOuts';
export { sendText } from './sendText';

export const textsFeature: ServerFeature = {
  tasks: [sendQueuedText],
  async afterWrite(written) {
    await rememberOptOuts(written);
    await queueTexts(written);
  },
};
