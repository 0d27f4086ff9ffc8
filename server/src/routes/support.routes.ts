import { supportForm, type SupportContact } from '@emw/core/help/support';
import { ROLES } from '@emw/core/records/define';
import { sendSupportMessage } from '../services/help/support';
import { defineRoute } from './define';

export const supportRoutes = [
  defineRoute('GET /support', {
    access: ROLES,
    handle: ({ dependencies }): SupportContact => ({
      email: dependencies.config.supportEmail ?? null,
    }),
  }),
  defineRoute('POST /support', {
    access: ROLES,
    worksAfterTrial: true,
    rateLimits: [{ times: 10, minutes: 60, by: (_request, userId) => userId ?? '' }],
    handle: ({ dependencies, actor, body }) =>
      sendSupportMessage(dependencies, actor, supportForm.parse(body)),
  }),
];
