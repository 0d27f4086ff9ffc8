import { invoicePackageInput } from '@emw/core/business/invoicing';
import { periodInput } from '@emw/core/business/period';
import { OFFICE_ROLES } from '@emw/core/records/define';
import * as z from 'zod';
import { inSnapshot } from '../base/copies/readCopies';
import { pageQuery } from '../database/paging';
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
import { defineExport, defineRoute } from './define';

const review = z.object({ rev: z.string("Send the package's rev as text.").optional() });

// Each write here is a step of an export and changes no record, so all work after the trial.
export const invoicingRoutes = [
  defineRoute('GET /invoicing/work', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, query }) =>
      inSnapshot(db, async (tx) => ({
        items: await flagged(tx, actor, await workIn(tx, actor, periodInput.parse(query))),
      })),
  }),
  defineRoute('GET /invoice-packages', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, query }) => listPackages(db, actor, pageQuery.parse(query)),
  }),
  defineRoute('POST /invoice-packages', {
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, body }) =>
      createPackage(dependencies, actor, invoicePackageInput.parse(body)),
  }),
  defineRoute('GET /invoice-packages/:id', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, id }) => inSnapshot(db, (tx) => readPackage(tx, actor, id)),
  }),
  defineRoute('POST /invoice-packages/:id/review', {
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, id, body }) =>
      markReviewed(dependencies, actor, id, review.parse(body).rev),
  }),
  defineRoute('DELETE /invoice-packages/:id', {
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, id }) => discardPackage(dependencies, actor, id),
  }),
  ...(['csv', 'pdf'] as const).map((format) =>
    defineExport(
      `/invoice-packages/:id/export.${format}`,
      OFFICE_ROLES,
      ({ dependencies, actor, id }) => packageExport(dependencies, actor, id, format),
    ),
  ),
];
