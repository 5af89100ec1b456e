import {
  amountAskedFor,
  awaitsAnswer,
  awaitsPayment,
  canBeAccepted,
  contentMarkup,
  contentStyles,
  documentTitle,
  formatMoney,
  headlineMarkup,
  html,
  limits,
  Markup,
} from '@pilotlight/domain';
import type { Page } from '../http/page';
import type { LinkView } from './links';

const pageStyles = new Markup(`<style>
footer{margin:24px 0 32px;text-align:center}footer a{display:inline-block;padding:12px}
iframe{width:100%;height:340px;border:0}
</style>`);

export const notice = (
  tone: 'good' | 'warn' | 'bad' | 'plain',
  words: string,
) =>
  html`<p class="notice ${tone}" role="${tone === 'bad' ? 'alert' : 'status'}">
    ${words}
  </p>`;

/** Puts the shop's name above, and the way to reach it below. */
export const framed = ({ content, shop }: LinkView, body: Markup): Page => ({
  title: content.shopName,
  subtitle: content.title,
  head: html`<meta
      name="robots"
      content="noindex"
    />${contentStyles}${pageStyles}`,
  body: html`${body}
    <footer class="muted">
      ${[content.shopName, ...content.shopContacts].map(line => html`<div>${line}</div>`)}
      ${shop.phone && html`<a href="tel:${shop.phone}">Questions? Call us</a>`}
    </footer>`,
});

function standingOf({ document, acceptedEstimate, isBeingPaid }: LinkView) {
  const { kind, status, paidCents } = document;
  if (status === 'Void')
    return notice('warn', `This ${kind} is void. There is nothing to pay.`);
  if (status === 'Paid')
    return notice('good', 'This invoice is paid. Thank you.');
  if (status === 'Declined')
    return notice(
      'plain',
      'This estimate was declined. If you change your mind, you can still accept it.',
    );
  if (isBeingPaid)
    return notice(
      'warn',
      'A card payment is going through. Look again in a moment, and do not pay twice.',
    );
  return (
    acceptedEstimate &&
    paidCents === 0 &&
    notice(
      'good',
      `Thank you. ${documentTitle(acceptedEstimate)} is accepted, and this is its invoice.`,
    )
  );
}

function wayToPay({ document, path, takesCards, isBeingPaid }: LinkView) {
  if (!awaitsPayment(document)) return null;
  if (isBeingPaid)
    return html`<a class="button secondary" href="${path}">Look again</a>`;
  if (!takesCards)
    return html`<p>
      We do not take cards online. Please pay your technician, or contact us.
    </p>`;
  const label = `Pay ${formatMoney(amountAskedFor(document))} by card`;
  return html`<a class="button" href="${path}/card">${label}</a>`;
}

export interface TypedAnswer {
  name: string;
  isNameRefused: boolean;
}

function answerForm(
  { document, path, edition }: LinkView,
  typed?: TypedAnswer,
) {
  const isRefused = typed?.isNameRefused ?? false;
  return html`<form class="card" id="answer" method="post" action="${path}">
    <h2>Shall we go ahead?</h2>
    <p class="muted">
      By accepting, you approve the work above for
      ${formatMoney(document.totalCents)}.
    </p>
    <input type="hidden" name="edition" value="${edition}" />
    <label for="name">Your name</label>
    <input
      id="name"
      name="name"
      value="${typed?.name}"
      autocomplete="name"
      maxlength="${limits.nameLength}"
      required
      aria-invalid="${String(isRefused)}"
      aria-describedby="name-error"
      ${isRefused && 'autofocus'}
    />
    <p class="error" id="name-error">
      ${isRefused && 'Enter your name to accept.'}
    </p>
    <button name="answer" value="accept">Accept estimate</button>
    ${awaitsAnswer(document) && html`<button class="secondary" name="answer" value="decline" formnovalidate>Decline</button>`}
  </form>`;
}

/** `news` is what came of the customer's last step. */
export function customerPage(
  view: LinkView,
  news?: Markup,
  typed?: TypedAnswer,
): Page {
  const { document, content, path } = view;
  const isOpenQuestion = canBeAccepted(document);
  const download =
    document.status === 'Paid' ? 'Download receipt (PDF)' : 'Download PDF';
  return framed(
    view,
    html`${news ?? standingOf(view)}
      <section class="card">
        ${headlineMarkup(content)} ${wayToPay(view)}
        ${isOpenQuestion && html`<a class="button secondary" href="#answer">Accept or decline</a>`}
      </section>
      <section class="card">
        ${contentMarkup(content)}
        <a class="button secondary" href="${path}/pdf">${download}</a>
      </section>
      ${isOpenQuestion && answerForm(view, typed)}`,
  );
}
