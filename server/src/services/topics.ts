import { uniq } from 'es-toolkit';
import { writesOf, type RecordWrite } from '../base/write/recordWrite';
import type { WriteContext } from '../base/write/context';
import type { Topics } from '../dependencies';
import { CODE_EMAIL } from './accounts/codes';
import { gatherFaults, standsAsReported } from './followUps/gather';
import { followMaintenance } from './maintenance/followWork';
import { planRule } from './maintenance/rules';
import { notifyOfConflicts } from './notifications/conflicts';
import { notifyOfLateParts, notifyOfReceivedParts } from './notifications/parts';
import { notifyOfPlanning } from './notifications/planning';
import { partRule, usedPartRule } from './parts/rules';
import { PROPOSAL_EMAIL } from './proposals/letter';
import { plannedVisitRule } from './planning/rules';
import { proposalRule } from './proposals/rules';
import { noteChangesToRemoved } from './register/lateChanges';
import { equipmentRule } from './register/rules';
import { REPORT_EMAIL } from './reports/emailLetter';
import { deliverReportEmails, queueReportEmails, reportEmailRule } from './reports/emails';
import { drawDuePdfs } from './reports/keptPdfs';
import { reportRule, signatureRule } from './reports/rules';
import { keepWorkAtArrival } from './reports/workAtArrival';
import { requestRule } from './requests/rules';
import { refreshRequests } from './requests/status';
import { followNamedFiles } from './visits/files';
import { creditFinishedVisits } from './visits/finishing';
import { noteLateWork } from './visits/lateWork';
import { followUnitsAddedOnSite } from './visits/requestUnits';
import { entryRule, visitRule } from './visits/rules';
import { refreshVisits } from './visits/status';

/** Plans, follow-ups and requests follow their visits' status. */
async function refreshStatuses(context: WriteContext, writes: RecordWrite[]): Promise<void> {
  const visitIds = writes.flatMap(({ visitId }) => visitId ?? []);
  const changedVisits = await refreshVisits(context, visitIds);
  await followMaintenance(context, writes, changedVisits);
  const reported = writesOf(writes, 'report').flatMap(({ isNew, after }) =>
    isNew ? (context.rows.get('visit', after.visitId) ?? []) : [],
  );
  const repairIds = await gatherFaults(context, [
    ...reported,
    ...changedVisits.filter(standsAsReported),
  ]);
  const planned = writesOf(writes, 'visit').filter(
    (write) => write.isNew || write.changed('equipmentIds'),
  );
  await refreshRequests(context, [
    ...repairIds,
    ...[...changedVisits, ...reported].map(({ requestId }) => requestId),
    ...[...planned, ...writesOf(writes, 'part')].map(({ after }) => after.requestId),
    ...writesOf(writes, 'request').map(({ id }) => id),
  ]);
}

/** All that the topics add to the write path, which imports none of them. */
export const TOPICS: Topics = {
  rules: {
    equipment: equipmentRule,
    maintenancePlan: planRule,
    request: requestRule,
    part: partRule,
    usedPart: usedPartRule,
    async visit(context, writes) {
      await visitRule(context, writes);
      await plannedVisitRule(context, writes);
    },
    proposal: proposalRule,
    entry: entryRule,
    report: reportRule,
    signature: signatureRule,
    reportEmail: reportEmailRule,
  },
  emails: { code: CODE_EMAIL, proposal: PROPOSAL_EMAIL, report: REPORT_EMAIL },
  effects: [
    followNamedFiles,
    (context, writes) => keepWorkAtArrival(context, writesOf(writes, 'report')),
    (context, writes) => queueReportEmails(context, writesOf(writes, 'reportEmail')),
    noteLateWork,
    noteChangesToRemoved,
    (context, writes) => followUnitsAddedOnSite(context, writesOf(writes, 'visit')),
    (context, writes) => creditFinishedVisits(context, writesOf(writes, 'report')),
    (context, _writes, opened) => notifyOfConflicts(context, opened),
    (context, writes) => notifyOfPlanning(context, writesOf(writes, 'visit')),
    (context, writes) => notifyOfReceivedParts(context, writesOf(writes, 'part')),
    (context, writes) => notifyOfLateParts(context, writesOf(writes, 'part')),
    refreshStatuses,
  ],
  async afterBatch(dependencies, workspaceId, changes) {
    const issues = changes.some(({ recordType }) => ['report', 'signature'].includes(recordType));
    if (issues) await drawDuePdfs(dependencies, workspaceId);
    const emailed = changes.filter(({ recordType }) => recordType === 'reportEmail');
    await deliverReportEmails(
      dependencies,
      workspaceId,
      uniq(emailed.map(({ recordId }) => recordId)),
    );
  },
};
