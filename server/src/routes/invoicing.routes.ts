import { invoicePackageInput } from '@emw/core/business/invoicing';
import { periodInput } from '@emw/core/business/period';
import { OFFICE_ROLES } from '@emw/core/records/define';
import * as z from 'zod';
import { inSnapshot } from '../base/copies/readCopies';
import { pageQuery } from '../database/paging';
import { sendExport } from '../services/exports/send';
import { flagged } from '../services/invoicing/flags';
import { packageExport } from '../services/invoicing/output';
import {
  createPackage,
  discardPackage,
  listPackages,
  markReviewed,
  readPackage,
} from '../services/invoicing/packages';
import { workIn } from '../services/invoicing/work';
import { defineRoute, idParam } from './define';

const review = z.object({ rev: z.string("Send the package's rev as text.").optional() });

// Each write here is a step of an export and changes no record, so all work after the trial.
export const invoicingRoutes = [
  defineRoute({
    method: 'get',
    path: '/invoicing/work',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) =>
      inSnapshot(db, async (tx) => ({
        items: await flagged(tx, actor, await workIn(tx, actor, periodInput.parse(request.query))),
      })),
  }),
  defineRoute({
    method: 'get',
    path: '/invoice-packages',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) => listPackages(db, actor, pageQuery.parse(request.query)),
  }),
  defineRoute({
    method: 'post',
    path: '/invoice-packages',
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, body }) =>
      createPackage(dependencies, actor, invoicePackageInput.parse(body)),
  }),
  defineRoute({
    method: 'get',
    path: '/invoice-packages/:id',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) =>
      inSnapshot(db, (tx) => readPackage(tx, actor, idParam(request))),
  }),
  defineRoute({
    method: 'post',
    path: '/invoice-packages/:id/review',
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, request, body }) =>
      markReviewed(dependencies, actor, idParam(request), review.parse(body).rev),
  }),
  defineRoute({
    method: 'delete',
    path: '/invoice-packages/:id',
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, request }) =>
      discardPackage(dependencies, actor, idParam(request)),
  }),
  ...(['csv', 'pdf'] as const).map((format) =>
    defineRoute({
      method: 'get',
      path: `/invoice-packages/:id/export.${format}`,
      access: OFFICE_ROLES,
      async handle(context) {
        const { dependencies, actor, request } = context;
        await sendExport(
          context,
          await packageExport(dependencies, actor, idParam(request), format),
        );
      },
    }),
  ),
];
