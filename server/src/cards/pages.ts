import { randomUUID } from 'node:crypto';
import {
  amountAskedFor,
  headlineMarkup,
  html,
  type Markup,
} from '@pilotlight/domain';
import { framed, type LinkView } from '../sending';
import { cardScriptPath } from './cardScript';

/** Each showing is one attempt, however often its button is pressed. */
export function cardPage(view: LinkView, formUrl: string, news?: Markup) {
  const { path, content, document, edition } = view;
  return framed(
    view,
    html`${news}
      <section class="card">${headlineMarkup(content)}</section>
      <section class="card">
        <h2>Pay by card</h2>
        <noscript
          >The card form needs JavaScript. Switch it on, or contact us to pay
          another way.</noscript
        >
        <iframe
          title="Card details"
          src="${formUrl}"
          sandbox="allow-scripts allow-forms allow-same-origin"
          referrerpolicy="strict-origin"
          hidden
        ></iframe>
        <form id="pay" method="post" action="${path}/card" hidden>
          <input type="hidden" name="attempt" value="${randomUUID()}" />
          <input type="hidden" name="edition" value="${edition}" />
          <input
            type="hidden"
            name="amountCents"
            value="${amountAskedFor(document)}"
          />
          <input type="hidden" name="token" />
          <p>Your card is ready, and has not been charged yet.</p>
          <button>Pay ${content.headline.amount}</button>
          <a class="button secondary" href="${path}/card">Use another card</a>
        </form>
        <p class="muted">
          Your card number goes straight to our card processor. We never see it.
        </p>
      </section>
      <a class="button secondary" href="${path}">Back to the invoice</a>
      <script type="module" src="${cardScriptPath}"></script>`,
  );
}

export const checkingPage = (view: LinkView, address: string) =>
  framed(
    view,
    html`<section class="card">
      <h2>Checking your payment</h2>
      <p>
        The bank is taking longer than usual. Please do not pay again: this page
        will show the result.
      </p>
      <a class="button secondary" href="${address}">Check now</a>
    </section>`,
  );
