import { acceptFromLink, declineFromLink, Refusal } from '@pilotlight/domain';
import * as z from 'zod';
import { sendPage } from '../http/page';
import { publicRoute } from '../http/route';
import { onBehalfOf } from '../store';
import { customerPage, notice } from './customerPage';
import { linkParams, openLink } from './links';
import { pdfFile, sendPdf } from './pdf';

const downloadsPerLink = { name: 'link-pdf', most: 60, perSeconds: 3600 };

export const showLink = publicRoute({
  method: 'get',
  path: '/pay/:token',
  summary: 'The page on which a customer sees an estimate, invoice or receipt',
  kind: 'page',
  params: linkParams,
  async handle({ params, services, response }) {
    sendPage(response, customerPage(await openLink(services, params.token)));
  },
});

export const answerEstimate = publicRoute({
  method: 'post',
  path: '/pay/:token',
  summary: 'Accept or decline an estimate, as its customer',
  kind: 'page',
  params: linkParams,
  body: z.object({
    answer: z.enum(['accept', 'decline']),
    name: z.string().default(''),
    edition: z.string().default(''),
  }),
  async handle({ params, body, services, response }) {
    const { shop, document, path } = await openLink(services, params.token);
    try {
      await services.writer.change(onBehalfOf(shop.id), change =>
        body.answer === 'accept'
          ? acceptFromLink(change, document.id, body)
          : declineFromLink(change, document.id),
      );
      response.redirect(303, path);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const isNameRefused = error.code === 'invalid';
      const news = isNameRefused ? undefined : notice('bad', error.message);
      const view = await openLink(services, params.token);
      sendPage(
        response.status(error.status),
        customerPage(view, news, { name: body.name, isNameRefused }),
      );
    }
  },
});

export const downloadFromLink = publicRoute({
  method: 'get',
  path: '/pay/:token/pdf',
  summary: 'The customer’s copy of an estimate, invoice or receipt',
  kind: 'page',
  params: linkParams,
  async handle({ params, services, response }) {
    const { document, content } = await openLink(services, params.token);
    await services.rateLimits.spend(downloadsPerLink, params.token);
    sendPdf(response, await pdfFile(document, content));
  },
});
