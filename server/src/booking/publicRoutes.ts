import {
  Refusal,
  requestableWindows,
  Shop,
  shopFields,
} from '@pilotlight/domain';
import * as z from 'zod';
import { selectRows } from '../db/tables';
import { asServer, asShop } from '../db/transaction';
import { sendPage, type Page } from '../http/page';
import { networkOf } from '../http/rateLimits';
import { publicRoute } from '../http/route';
import type { Services } from '../services';
import { Loader } from '../store';
import { formPage } from './formPage';
import { newFormToken } from './formToken';
import { confirmationPage, unavailablePage } from './pages';
import { submit, typedForm, type TypedForm } from './submission';

const params = z.object({ slug: z.string() });

async function shopAt({ database }: Services, slug: string): Promise<Shop> {
  const { data = '' } = shopFields.bookingSlug.safeParse(slug);
  const [shop] = await asServer(database, sql =>
    selectRows(sql, Shop, 'where booking_slug = $1', [data]),
  );
  if (!shop)
    throw new Refusal(
      404,
      'not_found',
      'There is no booking page at this address. Check the link, or call the shop.',
    );
  return shop;
}

async function pageFor(
  { database, secrets }: Services,
  shop: Shop,
  typed: TypedForm,
  refusal?: Refusal,
): Promise<Page> {
  if (!shop.bookingOpen)
    return unavailablePage(
      shop,
      'We are not taking bookings online at the moment',
    );
  const now = new Date().toISOString();
  const windows = await asShop(database, shop.id, sql =>
    new Loader(sql).settle(rows => requestableWindows(rows, now)),
  );
  if (windows.length === 0)
    return unavailablePage(shop, 'We have no times left to book online');
  return formPage({
    shop,
    windows,
    refusal,
    typed: { ...typed, token: await newFormToken(secrets, shop.id) },
  });
}

export const showBookingPage = publicRoute({
  method: 'get',
  path: '/book/:slug',
  summary: 'The page on which anyone can request a visit',
  kind: 'page',
  params,
  async handle({ params: { slug }, services, response }) {
    sendPage(
      response,
      await pageFor(
        services,
        await shopAt(services, slug),
        typedForm.parse({}),
      ),
    );
  },
});

export const takeRequest = publicRoute({
  method: 'post',
  path: '/book/:slug',
  summary: 'Put a visitor’s request in the tray',
  kind: 'page',
  params,
  body: typedForm,
  async handle({ params: { slug }, body, services, request, response }) {
    const shop = await shopAt(services, slug);
    try {
      sendPage(
        response,
        confirmationPage(
          shop,
          await submit(services, shop.id, networkOf(request), body),
        ),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      sendPage(
        response.status(error.status),
        await pageFor(services, shop, body, error),
      );
    }
  },
});
