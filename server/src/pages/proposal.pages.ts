import { verifyForm } from '@emw/core/records/accounts';
import { proposalAnswerForm } from '@emw/core/records/proposals';
import { parse as parseCookies } from 'cookie';
import express, { type Request, type Response, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { limiterOf } from '../middleware/rateLimit';
import {
  answerProposal,
  openProposal,
  PASS_MINUTES,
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

export function proposalPages(dependencies: Dependencies): Router {
  const router = express.Router();
  const countCode = limiterOf({ times: 5, minutes: 15, by: pathOf });

  function open(request: Request): Promise<OpenedProposal> {
    const pass = parseCookies(request.get('cookie') ?? '')[PASS_COOKIE];
    return openProposal(dependencies, String(request.params.token), pass);
  }

  async function show(request: Request, response: Response, state: FormState): Promise<void> {
    const opened = await open(request);
    const isCodeSent = request.params.step === 'verify' || state.status === 429;
    const page = opened.isVerified
      ? proposalPage(opened, pathOf(request), state)
      : gatePage(opened, pathOf(request), state, isCodeSent);
    await sendPage(response, page, state.status);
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
        const { code } = verifyForm.parse(typedOf(request));
        response.cookie(PASS_COOKIE, await verifyCustomer(dependencies, opened, code), {
          path,
          httpOnly: true,
          sameSite: 'lax',
          secure: dependencies.config.publicUrl.startsWith('https:'),
          maxAge: PASS_MINUTES * 60_000,
        });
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
