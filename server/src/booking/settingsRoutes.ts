import { bookingLinkInput, editShop, perform } from '@pilotlight/domain';
import { route } from '../http/route';

export const bookingSite = route({
  method: 'get',
  path: '/booking-page',
  summary:
    'Tell where the booking page is served, and whether customers can reach it there',
  access: 'manageShop',
  async handle({ services: { config }, request }) {
    return {
      origin: config.publicUrl ?? `${request.protocol}://${request.host}`,
      isPublic: config.publicUrl !== null,
    };
  },
});

export const renameBookingPage = route({
  method: 'put',
  path: '/booking-page',
  summary: 'Change the end of the booking page’s link',
  access: 'manageShop',
  body: bookingLinkInput,
  async handle({ caller, body, services }) {
    await services.writer.change(caller, change =>
      perform(change, editShop, { id: caller.shopId, ...body }),
    );
    return body;
  },
});
