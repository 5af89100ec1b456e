import {
  formatPhone,
  html,
  Markup,
  palette,
  type Shop,
} from '@pilotlight/domain';
import { renderSVG } from 'uqr';

/** One page for the counter. Its code is drawn in lines, so a printer can scale it to a van or a sticker. */
export function bookingSign({ name, phone }: Shop, url: string): string {
  const code = new Markup(renderSVG(url, { ecc: 'M', border: 4 }));
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>${name}</title>
    <body style="font: 20px system-ui, sans-serif; text-align: center">
      <h1 style="color: ${palette.brand.solid}">${name}</h1>
      <h2>Scan to book a repair</h2>
      <div style="width: 5in; margin: auto">${code}</div>
      <p>${url}</p>
      ${phone && html`<p>Or call ${formatPhone(phone)}</p>`}
    </body>`.text;
}
