import {
  applianceName,
  bookingPagePath,
  formatClock,
  formatLongDate,
  formatPhone,
  html,
  type Shop,
  type VisitRequest,
} from '@pilotlight/domain';
import type { Page } from '../http/page';
import { bookingStyles } from './styles';

export const shopFooter = ({ phone, shopAddress }: Shop) =>
  html`<footer class="muted centered">
    ${phone && html`<p>Rather talk? Call <a href="tel:${phone}">${formatPhone(phone)}</a></p>`}
    <p>${shopAddress}</p>
  </footer>`;

export const unavailablePage = (
  { name, phone }: Shop,
  reason: string,
): Page => ({
  title: name,
  subtitle: 'Book a repair',
  body: html`<section class="card">
    <h2>${reason}</h2>
    <p>Please call us, and we will find you a time.</p>
    ${phone && html`<a class="button" href="tel:${phone}">Call ${formatPhone(phone)}</a>`}
  </section>`,
});

/** It repeats only what the visitor sent, so it reads the same whether or not the shop knows them. */
export function confirmationPage(shop: Shop, request: VisitRequest): Page {
  const { name, phone, address, problem, when } = request;
  const { from, to } = shop.windows[when.window];
  const facts = [
    [
      'Time you asked for',
      `${formatLongDate(when.date)}\nArriving ${formatClock(from)} to ${formatClock(to)}`,
    ],
    ['Address', address],
    ['Appliance', applianceName(request)],
    ['Problem', problem],
  ];
  return {
    title: shop.name,
    subtitle: 'Request sent',
    head: bookingStyles,
    body: html`<section class="card centered">
        <div class="tick" aria-hidden="true">✓</div>
        <h2>We have your request</h2>
        <p>
          Thank you, ${name}. We will call or text ${formatPhone(phone)} to
          confirm the visit.
        </p>
      </section>
      <section class="card">
        <dl>
          ${facts.map(
            ([term, fact]) =>
              html`<dt>${term}</dt>
                <dd>${fact}</dd>`,
          )}
        </dl>
      </section>
      <a class="button secondary" href="${bookingPagePath(shop.bookingSlug)}"
        >Book another appliance</a
      >
      ${shopFooter(shop)}`,
  };
}
