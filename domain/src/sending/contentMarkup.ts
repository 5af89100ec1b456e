import { palette, webFontFamily } from '../brand';
import { html, Markup } from '../markup';
import { factLine } from '../words';
import {
  contentColumns,
  type ContentLine,
  type DocumentContent,
} from './content';

const { brand, line: rule, text, textMuted } = palette;

const stampStyles = (['success', 'danger', 'neutral'] as const).map(
  tone =>
    `.stamp.${tone}{background:${palette[tone].tint};color:${palette[tone].dark}}`,
);

export const contentStyles = new Markup(`<style>
.caption{margin:0;color:${textMuted};font-size:13px;font-weight:400}
.headline{margin:0;font-size:32px;font-weight:700;line-height:1.25}
.stamp{float:right;padding:4px 12px;border-radius:16px;font-size:14px;font-weight:700}
${stampStyles.join('')}
.particulars{display:inline-block;min-width:160px;max-width:100%;margin:0 20px 16px 0;vertical-align:top}
.prose{margin:0 0 16px;white-space:pre-line}
.bill{width:100%;margin:0 0 16px;border-collapse:collapse;font-variant-numeric:tabular-nums}
.bill tr,.bill .sums{break-inside:avoid}
.bill th,.bill td{padding:8px 0;font-weight:400;text-align:left;vertical-align:top}
.bill .amount{padding-left:16px;text-align:right;white-space:nowrap}
.bill .ruled{border-bottom:1px solid ${rule}}
.bill .sums th,.bill .sums td{padding-bottom:0}
.bill .total th,.bill .total td{font-size:18px;font-weight:700}
</style>`);

export const headlineMarkup = ({ stamp, headline, dates }: DocumentContent) =>
  html`${stamp && html`<span class="stamp ${stamp.tone}">${stamp.label}</span>`}
    <h2 class="caption">${headline.label}</h2>
    <p class="headline">${headline.amount}</p>
    <p class="caption">${dates.join(' · ')}</p>`;

function lineMarkup({ name, detail, qty, price, amount }: ContentLine) {
  const caption = factLine(detail, qty !== '1' && `${qty} × ${price}`);
  return html`<tr class="ruled">
    <td>
      ${name}
      <p class="caption">${caption}</p>
    </td>
    <td class="amount">${amount}</td>
  </tr>`;
}

export function contentMarkup({
  particulars,
  work,
  lines,
  sums,
  remarks,
}: DocumentContent) {
  const blocks = particulars.map(
    block =>
      html`<div class="particulars">
        <h2 class="caption">${block.heading}</h2>
        ${block.lines.map(line => html`<div>${line}</div>`)}
      </div>`,
  );
  const sumRows = sums.map(
    ({ label, amount, isTotal }) =>
      html`<tr class="${isTotal && 'total'}">
        <th scope="row">${label}</th>
        <td class="amount">${amount}</td>
      </tr>`,
  );
  return html`<div>${blocks}</div>
    ${
      work &&
      html`<h2 class="caption">${work.heading}</h2>
        <p class="prose">${work.text}</p>`
    }
    <table class="bill">
      <thead>
        <tr class="ruled">
          <th class="caption">${contentColumns.name}</th>
          <th class="caption amount">${contentColumns.amount}</th>
        </tr>
      </thead>
      <tbody>
        ${lines.map(lineMarkup)}
      </tbody>
      <tbody class="sums">
        ${sumRows}
      </tbody>
    </table>
    ${remarks.map(remark => html`<p class="caption prose">${remark}</p>`)}`;
}

const letterStyles = new Markup(`<style>
@page{margin:16mm}
.letter{max-width:680px;margin:0 auto;color:${text};font:15px/1.45 ${webFontFamily};overflow-wrap:anywhere}
.letterhead{padding:0 0 12px;border-bottom:3px solid ${brand.solid}}
.letterhead h1{margin:0;color:${brand.dark};font-size:24px}
.letterhead span{display:inline-block;margin-right:12px}
.summary{margin:0 0 20px}
.action{display:inline-block;padding:12px 24px;border-radius:10px;background:${brand.solid};color:${palette.onBrand}!important;font-weight:600;text-decoration:none}
</style>`);

/** A whole page under the shop's letterhead: for a printer, or for an email with its `opening` words. */
export const letterMarkup = (content: DocumentContent, opening?: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${content.title}</title>
        ${contentStyles}${letterStyles}
      </head>
      <body>
        <div class="letter">
          <div class="letterhead">
            <h1>${content.shopName}</h1>
            <p class="caption">
              ${content.shopContacts.map(contact => html`<span>${contact}</span> `)}
            </p>
          </div>
          ${opening}
          <h2>${content.title}</h2>
          <div class="summary">${headlineMarkup(content)}</div>
          ${contentMarkup(content)}
        </div>
      </body>
    </html>`;
