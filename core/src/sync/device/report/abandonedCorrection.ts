import { blankValuesOf, type Values } from '../../../records/registry';
import { workDifference, type Difference } from '../../../report/difference';
import { latestOf } from '../../../report/versions';
import {
  REPORTED,
  REPORTED_FIELDS,
  REPORTED_TYPES,
  workOfType,
  type ReportedType,
  workReportedBy,
  type OwnWork,
} from '../../../report/work';
import { sameValue } from '../../../utils/sameValue';
import { visitScope } from '../../scopes';
import type { DeviceEngine, Edit, LocalChange, ShownRecord } from '../types';
import { orderedPartIdOf } from '../usedParts';
import type { DownloadedVisit } from '../visits';
import { downloadedWorkOf, versionsOf, workNamesOf } from './downloaded';

export interface Undoing {
  edits: Edit[];
  /** From the issued values to what the correction made of them. */
  undone: Difference[];
  /** How the visit will still differ from its report: work that was no part of the correction. */
  kept: Difference[];
}

/** What the report says of a field, or undefined for one that no report holds. */
function issuedValuesOf(visitId: string, issued: OwnWork): (change: LocalChange) => unknown {
  const lists = new Map(REPORTED_TYPES.map((type) => [type, workOfType(issued, type)]));
  return ({ recordType, recordId, field }) => {
    if (recordType === 'visit') {
      const reported = REPORTED_FIELDS.find((each) => each === field);
      return reported && (issued[reported] ?? null);
    }
    const list = lists.get(recordType as ReportedType);
    const fields: readonly string[] = list ? REPORTED[recordType as ReportedType].fields : [];
    if (!fields.includes(field)) return undefined;
    const item = list?.get(recordId.replace(`${visitId}:`, ''));
    if (item) return item[field] ?? null;
    // What the report lacks is emptied, except for a field that cannot be, such as a quantity.
    return blankValuesOf(recordType)[field] === null ? null : undefined;
  };
}

/**
 * Puts back the issued value wherever this device's own edit since `openedAt` still stands. A
 * colleague's work, and late work that the correction was opened for, stay as they are.
 */
export function undoingOf(
  engine: DeviceEngine,
  downloaded: DownloadedVisit,
  openedAt: number,
): Undoing {
  const { view } = engine;
  const newest = latestOf(versionsOf(view, downloaded.id)).at(-1);
  const issued = newest && workReportedBy(newest);
  if (!issued) return { edits: [], undone: [], kept: [] };

  const scope = visitScope(downloaded.id);
  const issuedValueOf = issuedValuesOf(downloaded.id, issued);
  const restored = new Map<string, Edit>();
  for (const change of engine.ownChanges(scope)) {
    const { recordType, recordId, field } = change;
    const shown = view.get(recordType, recordId);
    const value = issuedValueOf(change);
    const stands = shown && sameValue((shown.values as Values)[field], change.value);
    if (!stands || value === undefined || Date.parse(change.editedAt) < openedAt) continue;
    const values: Values = { ...restored.get(recordId)?.values, [field]: value };
    // No report holds the link to an ordered part, which follows the name.
    if (shown.recordType === 'usedPart' && field === 'name' && typeof value === 'string') {
      const place = {
        ...(shown as ShownRecord<'usedPart'>).values,
        requestId: downloaded.visit.requestId,
      };
      values.partId = orderedPartIdOf(view, place, value);
    }
    restored.set(recordId, { scope, recordType, recordId, values, shown } as Edit);
  }

  const names = workNamesOf(view, downloaded);
  const afterwards = downloadedWorkOf(view, downloaded, (id) => restored.get(id)?.values);
  return {
    edits: [...restored.values()],
    undone: workDifference(afterwards, downloadedWorkOf(view, downloaded), names),
    kept: workDifference(issued, afterwards, names),
  };
}
