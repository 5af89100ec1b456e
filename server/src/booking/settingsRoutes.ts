import {
  bookingLinkInput,
  editShop,
  perform,
  Refusal,
} from '@pilotlight/domain';
import { originFor } from '../http/origin';
import { route } from '../http/route';
import { refusalFrom } from '../store';

const taken = 'Another shop has that link. Try adding your town.';

export const bookingSite = route({
  method: 'get',
  path: '/booking-page',
  summary:
    'Tell where the booking page is served, and whether customers can reach it there',
  access: 'manageShop',
  async handle({ services: { config }, request }) {
    return {
      origin: originFor(config, request),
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
    await services.writer
      .change(caller, change =>
        perform(change, editShop, { id: caller.shopId, ...body }),
      )
      .catch(error => {
        throw refusalFrom(error)?.code === 'taken'
          ? new Refusal(409, 'taken', taken, { bookingSlug: taken })
          : error;
      });
    return body;
  },
});
