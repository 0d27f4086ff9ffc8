import { clockOf } from '@emw/core/report/wording';
import { TRIAL_WARNING_DAYS } from '@emw/core/rules/trial';
import { daysOn } from '@emw/core/utils/calendar';
import { and, between, eq } from 'drizzle-orm';
import { deliveryOf, queueEmail } from '../../base/outbox/queue';
import { withWriteLock } from '../../base/write/context';
import type { Dependencies } from '../../dependencies';
import { isCurrentOwner, members, workspaces } from '../../models/workspaces';

/** Emails each owner once. The outbox remembers an email for longer than the warning lasts. */
export async function warnOfEndingTrials(dependencies: Dependencies): Promise<void> {
  const { db, now, config } = dependencies;
  const owners = await db
    .select({ firm: workspaces, memberId: members.id, to: members.email })
    .from(workspaces)
    .innerJoin(members, eq(members.workspaceId, workspaces.id))
    .where(
      and(
        eq(workspaces.subscriptionStatus, 'trial'),
        between(workspaces.trialEndsAt, now().toISOString(), daysOn(now(), TRIAL_WARNING_DAYS)),
        isCurrentOwner,
      ),
    );
  for (const { firm, memberId, to } of owners) {
    const about = `trial:${memberId}:${firm.trialEndsAt}`;
    const end = clockOf(firm.timeZone).moment(firm.trialEndsAt);
    const writer = { workspaceId: firm.id, memberId: null, role: 'office' as const };
    await withWriteLock(dependencies, writer, async ({ tx }) => {
      if (await deliveryOf(tx, about)) return;
      await queueEmail(tx, dependencies, {
        ...{ to, about, subject: `The trial of ${firm.name} ends soon` },
        text: `It ends on ${end}. After that, creating and editing need a subscription, and field work waits on its devices. Everything can still be read and exported.\n\nHow to subscribe: ${config.publicUrl}/subscription`,
      });
    });
  }
}
