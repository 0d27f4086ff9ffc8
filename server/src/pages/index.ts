import express, { type ErrorRequestHandler, type Router } from 'express';
import { html } from 'hono/html';
import type { Dependencies } from '../dependencies';
import { notFound } from '../errors';
import { reportedError } from '../middleware/errors';
import { customerPageHeaders } from '../middleware/headers';
import { limitRate, PER_NETWORK_ADDRESS } from '../middleware/rateLimit';
import { FirmUnavailable } from '../services/customers/firm';
import { brandFontOf } from '../base/pdf/fonts';
import { incidentPages } from './incident.pages';
import { card, sendPage, type PageContent } from './layout';
import { proposalPages } from './proposal.pages';
import { reportPages } from './report.pages';
import { STYLESHEET } from './stylesheet';

function assets(): Router {
  const router = express.Router();
  const cached = { 'Cache-Control': 'public, max-age=3600' };
  router.get('/page.css', (_request, response) => {
    response.set(cached).type('css').send(STYLESHEET);
  });
  for (const weight of ['regular', 'bold'] as const) {
    router.get(`/${weight}.ttf`, (_request, response) => {
      response.set(cached).type('ttf').send(brandFontOf(weight));
    });
  }
  return router;
}

const notice = (title: string, text: string): PageContent => ({
  title,
  body: card(html`<p>${text}</p>`),
});

const showErrors =
  ({ log }: Dependencies): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { status, code, message } = reportedError(error, log);
    let page = notice('That did not go through', `${message} Go back to return to your form.`);
    if (code === 'link_inactive') {
      page = notice(
        message,
        'Ask the firm that gave it to you for a new one, or contact them directly.',
      );
    } else if (code === 'link_paused') {
      page = notice(message, 'The firm has paused it. Try again later, or contact them directly.');
    } else if (code === 'not_found') {
      page = notice('Page not found', 'Check that you have opened the whole link.');
    } else if (error instanceof FirmUnavailable) {
      const text = 'They cannot take reports or answers through this link at the moment.';
      page = { ...notice(message, text), firm: error.firm };
    }
    return sendPage(response, page, status);
  };

/** The pages under `/c`, for customers without an account. They are plain forms with no script. */
export function customerPages(dependencies: Dependencies): Router {
  const router = express.Router();
  router.use('/assets', assets());
  router.use(customerPageHeaders, limitRate(PER_NETWORK_ADDRESS), express.urlencoded());
  router.use('/report', incidentPages(dependencies));
  router.use('/proposal', proposalPages(dependencies));
  router.use('/service-report', reportPages(dependencies));
  router.use(() => {
    throw notFound('page');
  });
  router.use(showErrors(dependencies));
  return router;
}
