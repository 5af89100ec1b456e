import { html, Markup, palette, webFontFamily } from '@pilotlight/domain';
import type { Response } from 'express';

const { brand, danger, success, warning } = palette;

const styles = `
*{box-sizing:border-box}
body{margin:0;background:${palette.page};color:${palette.text};font:16px/1.45 ${webFontFamily};overflow-wrap:anywhere}
body>header{background:${brand.solid};color:${palette.onBrand};padding:24px 0}
body>header>*,main{max-width:640px;margin:0 auto;padding:0 16px}
body>header p{color:${palette.onBrandMuted}}
h1{font-size:24px}h2{font-size:18px;margin:0 0 8px}
a{color:${brand.solid}}
.card{background:${palette.surface};border-radius:12px;box-shadow:0 2px 8px #00000014;margin:16px 0;padding:16px}
.muted{color:${palette.textMuted};font-size:14px}
.error{color:${danger.solid};font-size:14px;margin:4px 0 0}
.notice{border-radius:12px;margin:16px 0;padding:12px 16px;background:${brand.tint};color:${brand.dark}}
.notice.good{background:${success.tint};color:${success.dark}}
.notice.warn{background:${warning.tint};color:${warning.dark}}
.notice.bad{background:${danger.tint};color:${danger.dark}}
label{display:block;font-weight:600;margin:12px 0 4px}
input,select,textarea{width:100%;min-height:48px;padding:10px 12px;border:1px solid ${palette.outline};border-radius:10px;background:${palette.surface};color:inherit;font:inherit}
[aria-invalid=true]{border-color:${danger.solid}}
button,.button{display:block;width:100%;min-height:48px;margin:12px 0 0;padding:12px;border:0;border-radius:10px;background:${brand.solid};color:${palette.onBrand};font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.secondary{background:${brand.tint};color:${brand.dark}}
[hidden]{display:none}`;

export interface Page {
  /** The heading too: usually the shop's name. */
  title: string;
  subtitle?: string;
  /** More for the head, such as a style element or a script with a `src`. */
  head?: Markup;
  body: Markup;
}

/** Sends one of the small pages that customers see. */
export function sendPage(
  response: Response,
  { title, subtitle, head, body }: Page,
) {
  const page = html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>${title}${subtitle && ` · ${subtitle}`}</title>
      <link rel="icon" href="data:," />
      ${new Markup(`<style>${styles}</style>`)}${head}
      <header>
        <h1>${title}</h1>
        ${subtitle && html`<p>${subtitle}</p>`}
      </header>
      <main>${body}</main>
    </html>`;
  response.type('html').send(page.text);
}
