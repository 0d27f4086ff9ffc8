import { subscriptionForm, type SubscriptionState } from '@emw/core/records/accounts';
import { trialDaysLeft } from '@emw/core/rules/trial';
import { storedMegabytesOf } from '../base/files/allowance';
import { forbidden } from '../errors';
import { setSubscription } from '../services/accounts/workspaces';
import { defineRoute } from './define';

export const subscriptionRoutes = [
  defineRoute('GET /subscription', {
    access: ['owner'],
    handle: async ({
      dependencies: { db, config, now },
      actor: { workspace },
    }): Promise<SubscriptionState> => ({
      subscriptionStatus: workspace.subscriptionStatus,
      trialEndsAt: workspace.trialEndsAt,
      trialDaysLeft: trialDaysLeft(workspace, now()),
      switchable: config.demo,
      trialLimits: config.trialLimits,
      storedMegabytes: await storedMegabytesOf(db, workspace.id),
      supportEmail: config.supportEmail ?? null,
    }),
  }),
  defineRoute('POST /subscription', {
    access: ['owner'],
    worksAfterTrial: true,
    handle({ dependencies, actor, body }) {
      if (!dependencies.config.demo) {
        throw forbidden('The operator of this server sets the subscription.');
      }
      const { subscriptionStatus } = subscriptionForm.parse(body);
      return setSubscription(dependencies, actor.workspace, subscriptionStatus);
    },
  }),
];
