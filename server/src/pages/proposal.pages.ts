import { verifyForm } from '@emw/core/records/accounts';
import { proposalAnswerForm } from '@emw/core/records/proposals';
import { parse as parseCookies } from 'cookie';
import express, { type Request, type Response, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { limiterOf } from '../middleware/rateLimit';
import { codeDeliveryOf } from '../services/accounts/codes';
import { newToken } from '../services/accounts/tokens';
import {
  answerProposal,
  codeSubjectOf,
  openProposal,
  sendProposalCode,
  verifyCustomer,
  type OpenedProposal,
} from '../services/proposals/answering';
import { proposalPathOf } from '../services/proposals/sending';
import { blankForm, refusedForm, RESENT, typedOf, type FormState } from './forms';
import { sendPage } from './layout';
import { gatePage, proposalPage } from './proposal.views';

const PASS_COOKIE = 'proposal_pass';

const pathOf = ({ params }: Request): string => proposalPathOf(String(params.token));

const passOf = (request: Request): string | undefined =>
  parseCookies(request.get('cookie') ?? '')[PASS_COOKIE];

export function proposalPages(dependencies: Dependencies): Router {
  const router = express.Router();
  const countCode = limiterOf({ times: 5, minutes: 15, by: pathOf });

  const open = (request: Request): Promise<OpenedProposal> =>
    openProposal(dependencies, String(request.params.token), passOf(request));

  function givePass(request: Request, response: Response, pass: string): void {
    response.cookie(PASS_COOKIE, pass, {
      path: pathOf(request),
      httpOnly: true,
      sameSite: 'lax',
      secure: dependencies.config.publicUrl.startsWith('https:'),
    });
  }

  async function show(request: Request, response: Response, state: FormState): Promise<void> {
    const opened = await open(request);
    if (opened.isVerified) {
      return sendPage(response, proposalPage(opened, pathOf(request), state), state.status);
    }
    // It opens nothing. A browser drops the answer to the first of two taps, and this tells the
    // second from a stranger who sends the same code.
    if (!passOf(request)) givePass(request, response, newToken());
    const asksForCode = request.params.step === 'verify' || state.status === 429;
    const delivery = asksForCode
      ? await codeDeliveryOf(dependencies.db, codeSubjectOf(opened))
      : null;
    await sendPage(response, gatePage(opened, pathOf(request), state, delivery), state.status);
  }

  /** Does what a form asks, and gives the address to go on to. */
  async function takeStep(request: Request, response: Response): Promise<string> {
    const opened = await open(request);
    const path = pathOf(request);
    switch (request.params.step) {
      case 'code':
        await countCode(request, response);
        await sendProposalCode(dependencies, opened);
        return `${path}/verify${typedOf(request).again ? RESENT : ''}`;
      case 'verify': {
        if (opened.isVerified) return path;
        const { code } = verifyForm.parse(typedOf(request));
        givePass(
          request,
          response,
          await verifyCustomer(dependencies, opened, code, passOf(request)),
        );
        return path;
      }
      case 'answer':
        await answerProposal(
          dependencies,
          opened,
          proposalAnswerForm.parse(typedOf(request)).answer,
        );
        return path;
      default:
        return path;
    }
  }

  // Opening the link sends no code, since mail scanners open links too.
  router.get('/:token{/:step}', (request, response) => show(request, response, blankForm(request)));

  router.post('/:token/:step', async (request, response) => {
    try {
      response.redirect(303, await takeStep(request, response));
    } catch (error) {
      await show(request, response, refusedForm(request, error));
    }
  });
  return router;
}
