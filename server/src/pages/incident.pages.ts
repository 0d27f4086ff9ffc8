import { verifyForm } from '@emw/core/records/accounts';
import { incidentForm, MOST_INCIDENT_PHOTOS, reporterForm } from '@emw/core/records/incidents';
import express, { type Request, type Response, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { ApiError, invalid } from '../errors';
import { limiterOf } from '../middleware/rateLimit';
import { withUploads } from '../middleware/uploads';
import { hashToken } from '../services/accounts/tokens';
import type { Upload } from '../base/files/files';
import { incidentPathOf, openLink, type OpenedLink } from '../services/incidents/links';
import { redrawPhoto } from '../services/incidents/photos';
import {
  confirmReport,
  findReport,
  holdReport,
  reporterCodeDeliveryOf,
  resendReporterCode,
  type IncidentReport,
} from '../services/incidents/reports';
import { blankForm, refusedForm, RESENT, typedOf, type FormState } from './forms';
import { confirmationPage, incidentFormPage, receivedPage } from './incident.views';
import { sendPage } from './layout';

const PHOTOS = { field: 'photos', most: MOST_INCIDENT_PHOTOS };

const formPathOf = ({ params }: Request): string => incidentPathOf(String(params.token));
const reportPathOf = (request: Request, id: string): string => `${formPathOf(request)}/${id}`;

/** The upload's own refusals name no field of this form. */
function atPhotos(error: unknown): unknown {
  const isUploads = error instanceof ApiError && (error.status === 413 || error.extra.fields?.file);
  return isUploads ? invalid({ photos: error.message }) : error;
}

export function incidentPages(dependencies: Dependencies): Router {
  const router = express.Router();
  const open = ({ params }: Request): Promise<OpenedLink> =>
    openLink(dependencies, hashToken(String(params.token)));
  // These also bound the photos that can wait unconfirmed.
  const limits = [
    limiterOf({ times: 60, minutes: 60, by: formPathOf }),
    limiterOf({
      times: 10,
      minutes: 15,
      by: (request) => reporterForm.parse(request.body).contactEmail,
    }),
  ];

  async function countCode(request: Request, response: Response): Promise<void> {
    for (const limit of limits) await limit(request, response);
  }

  async function showReport(request: Request, response: Response, state: FormState): Promise<void> {
    const opened = await open(request);
    const report = await findReport(dependencies, opened, String(request.params.id));
    if (report.number) {
      return sendPage(response, receivedPage(opened, formPathOf(request), report.number));
    }
    const delivery = await reporterCodeDeliveryOf(dependencies, report);
    const page = confirmationPage(
      opened,
      reportPathOf(request, report.id),
      report,
      state,
      delivery,
    );
    await sendPage(response, page, state.status);
  }

  type Step = (opened: OpenedLink, report: IncidentReport) => Promise<void>;

  async function takeStep(
    request: Request,
    response: Response,
    step: Step,
    query = '',
  ): Promise<void> {
    try {
      const opened = await open(request);
      const report = await findReport(dependencies, opened, String(request.params.id));
      if (!report.requestId) await step(opened, report);
      response.redirect(303, reportPathOf(request, report.id) + query);
    } catch (error) {
      await showReport(request, response, refusedForm(request, error));
    }
  }

  router.get('/:token', async (request, response) => {
    await sendPage(
      response,
      incidentFormPage(await open(request), formPathOf(request), blankForm(request)),
    );
  });

  router.post('/:token', async (request, response) => {
    const opened = await open(request);
    async function receive(uploads: Upload[]): Promise<string> {
      const form = incidentForm.parse(typedOf(request));
      const photos: Buffer[] = [];
      for (const [position, upload] of uploads.entries()) {
        photos.push(await redrawPhoto(upload, position));
      }
      await countCode(request, response);
      return holdReport(dependencies, opened, form, photos);
    }
    try {
      const id = await withUploads({ dependencies, request, response }, PHOTOS, receive);
      response.redirect(303, reportPathOf(request, id));
    } catch (error) {
      // Refused unread: an empty form would hide the text that the browser still has.
      if (!request.body) throw error;
      const state = refusedForm(request, atPhotos(error));
      await sendPage(response, incidentFormPage(opened, formPathOf(request), state), state.status);
    }
  });

  router.get('/:token/:id', (request, response) =>
    showReport(request, response, blankForm(request)),
  );

  router.post('/:token/:id', (request, response) =>
    takeStep(request, response, (opened, report) =>
      confirmReport(dependencies, opened, report, verifyForm.parse(typedOf(request)).code),
    ),
  );

  router.post('/:token/:id/code', (request, response) =>
    takeStep(
      request,
      response,
      async (opened, report) => {
        const { contactEmail } = reporterForm.parse(typedOf(request));
        await countCode(request, response);
        await resendReporterCode(dependencies, opened, report, contactEmail);
      },
      RESENT,
    ),
  );
  return router;
}
