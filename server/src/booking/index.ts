import type { ServerFeature } from '../feature';
import { locationScript } from './locationScript';
import { showBookingPage, takeRequest } from './publicRoutes';
import { bookingSite, renameBookingPage } from './settingsRoutes';

export const bookingFeature: ServerFeature = {
  routes: [
    locationScript,
    showBookingPage,
    takeRequest,
    bookingSite,
    renameBookingPage,
  ],
};
