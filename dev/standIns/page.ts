import { randomUUID } from 'node:crypto';
import { html, type Markup } from '@pilotlight/domain';
import express, { Router } from 'express';
import { sendPage } from '../../server/src/http/page';
import type { MailServer } from './mailServer';
import type { ShopLine } from './phoneLine';
import type { PushRelay } from './pushRelay';
import { outcomes, type StandIn } from './standIn';

const outcomeLabels = {
  work: 'Work',
  fail: 'Fail',
  decline: 'Decline',
  loseReply: 'Work, but lose the reply',
};
const mostShown = 20;

interface Bench {
  standIns: Record<string, StandIn<any>>;
  mail: MailServer;
  push: PushRelay;
  line(): ShopLine | undefined;
}

const linked = (text: string) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) =>
      index % 2 ? html`<a href="${part}">${part}</a>` : part,
    );

function entry(item: any, index: number): Markup {
  const { type, ...details } = { ...item, id: undefined, shopId: undefined };
  const heading = item.to
    ? [`To ${item.to}`, item.subject].filter(Boolean).join(' · ')
    : (type ?? item.path);
  const files = item.attachments?.map(
    ({ filename }: any, file: number) =>
      html` <a href="/attachments/${index}/${file}">${filename}</a>`,
  );
  const words = linked(item.text ?? item.body ?? JSON.stringify(details));
  return html`<p>
    <b>${heading}</b><br /><span style="white-space:pre-line">${words}</span
    >${files}
  </p>`;
}

const card = ([name, { behaviour, received }]: [string, StandIn<any>]) =>
  html`<section class="card">
    <h2>${name}</h2>
    <details
      ${(behaviour.outcome !== 'work' || behaviour.delayMs > 0) && 'open'}
    >
      <summary>Behaviour</summary>
      <form method="post" action="/behaviour">
        <input type="hidden" name="name" value="${name}" />
        <label
          >It will
          <select name="outcome">
            ${outcomes.map(outcome => html`<option value="${outcome}" ${outcome === behaviour.outcome && 'selected'}>${outcomeLabels[outcome]}</option>`)}
          </select>
        </label>
        <label
          >Seconds before it answers
          <input
            name="seconds"
            type="number"
            min="0"
            value="${behaviour.delayMs / 1000}"
        /></label>
        <button class="secondary">Set</button>
      </form>
    </details>
    ${received.length === 0 && html`<p class="muted">Nothing received yet.</p>`}
    ${received.map(entry).slice(-mostShown).reverse()}
  </section>`;

const fakes = (from: string) =>
  html`<form class="card" method="post" action="/fake">
    <h2>Play the customer</h2>
    <label>Their number <input name="from" type="tel" value="${from}" /></label>
    <label>Their text <input name="body" autocomplete="off" /></label>
    <button name="event" value="text">Send the text</button>
    <label
      >Time of the call, on this computer’s clock (now if empty)
      <input name="at" type="datetime-local"
    /></label>
    <button name="event" value="call">Miss a call</button>
    <button name="event" value="alert" class="secondary">
      Push an alert to every open app
    </button>
  </form>`;

/** The one page that shows what the stand-ins received, and sets how they behave. */
export function controlPage({ standIns, mail, push, line }: Bench): Router {
  async function fake({
    event,
    from,
    body,
    at,
  }: Record<string, string>): Promise<string> {
    if (event === 'alert') {
      push.fire({
        id: randomUUID(),
        title: 'A test alert',
        body: 'Pushed from the stand-ins’ page.',
        topic: 'lead',
        recordId: null,
        urgent: true,
      });
      return `Pushed. Apps listening: ${push.devices.size}.`;
    }
    const shop = line();
    if (!shop) return 'No shop is connected yet.';
    if (event === 'text') await shop.text(from, body);
    else
      await shop.missCall(from, at ? { at: new Date(at).toISOString() } : {});
    return 'The shop has it. Reload to see any reply.';
  }

  return Router()
    .use(express.urlencoded())
    .get('/', ({ query }, response) =>
      sendPage(response, {
        title: 'Stand-ins',
        subtitle: 'Nothing here leaves this computer.',
        body: html`${query.said ? html`<p class="notice" role="status">${String(query.said)}</p>` : null}
        ${fakes(String(query.from ?? '(614) 555-0177'))}
        ${Object.entries(standIns).map(card)}`,
      }),
    )
    .get('/attachments/:mail/:file', ({ params }, response) => {
      const file =
        mail.received[Number(params.mail)]?.attachments[Number(params.file)];
      if (file) response.type(file.contentType).send(file.content);
      else response.sendStatus(404);
    })
    .post('/behaviour', ({ body }, response) => {
      standIns[body.name]?.behave({
        outcome: body.outcome,
        delayMs: Number(body.seconds) * 1000,
      });
      response.redirect(303, '/');
    })
    .post('/fake', async ({ body }, response) => {
      const said = await fake(body).catch((error: Error) => error.message);
      response.redirect(
        303,
        `/?${new URLSearchParams({ said, from: body.from })}`,
      );
    });
}
