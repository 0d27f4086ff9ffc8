import { confirmationsForm, type RestoreAnswer } from '@emw/core/records/restore';
import { confirmItems, finishReview } from '../services/restore/confirming';
import { readReview } from '../services/restore/review';
import { defineRoute } from './define';

export const restoreRoutes = [
  defineRoute('GET /restore', {
    access: ['owner'],
    handle: async ({ dependencies, actor }): Promise<RestoreAnswer> => ({
      review: await readReview(dependencies, actor),
    }),
  }),
  defineRoute('POST /restore/confirm', {
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ dependencies, actor, body }) =>
      confirmItems(dependencies, actor, confirmationsForm.parse(body).items),
  }),
  defineRoute('POST /restore/finish', {
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ dependencies, actor }) => finishReview(dependencies, actor),
  }),
];
