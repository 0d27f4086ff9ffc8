import { palette, PRODUCT_NAME } from '@emw/core/brand';
import type { Response } from 'express';
import { html } from 'hono/html';
import type { Firm } from '../services/customers/firm';

/** What the `html` tag makes. It escapes every value put into it, other than its own output. */
export type Markup = ReturnType<typeof html>;

export interface PageContent {
  /** Left out where the link no longer says whose it was. */
  firm?: Firm;
  title: string;
  subtitle?: string;
  body: Markup;
}

function contactOf({ name, addressText, phone, email }: Firm): Markup {
  const dialled = phone?.replace(/[^\d+]/g, '');
  return html`<p><strong>${name}</strong></p>
    ${addressText && html`<p>${addressText}</p>`}
    ${phone && html`<a href="tel:${dialled}">${phone}</a>`}
    ${email && html`<a href="mailto:${email}">${email}</a>`}`;
}

const documentOf = ({ firm, title, subtitle, body }: PageContent): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${palette.pine}" />
        <title>${title} · ${firm?.name ?? PRODUCT_NAME}</title>
        <link rel="stylesheet" href="/c/assets/page.css" />
      </head>
      <body>
        <header>
          <p class="eyebrow">${firm?.name ?? PRODUCT_NAME}</p>
          <h1>${title}</h1>
          ${subtitle && html`<p>${subtitle}</p>`}
        </header>
        <main>${body}</main>
        ${firm && html`<footer>${contactOf(firm)}</footer>`}
      </body>
    </html>`;

export async function sendPage(response: Response, page: PageContent, status = 200): Promise<void> {
  const markup = String(await documentOf(page));
  response.status(status).type('html').send(markup);
}

export const card = (content: Markup): Markup => html`<div class="card">${content}</div>`;
