import type { ServerFeature } from '../feature';
import { answerEstimate, downloadFromLink, showLink } from './publicRoutes';
import { downloadPdf, makeLink, withdrawLink } from './routes';
import { sendDocument } from './sendRoute';

export { customerPage, framed, notice } from './customerPage';
export { linkParams, openLink, type LinkView } from './links';
export { documentPdf } from './pdf';

export const sendingFeature: ServerFeature = {
  routes: [
    sendDocument,
    makeLink,
    withdrawLink,
    downloadPdf,
    showLink,
    answerEstimate,
    downloadFromLink,
  ],
};
