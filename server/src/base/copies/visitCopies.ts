import type { RecordType } from '@emw/core/records/registry';
import { VISIT_RECORD_TYPES, visitFieldOf } from '@emw/core/records/visitRecords';
import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectJson, selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { conflicts } from '../../models/sync';
import { loadChildren } from '../records/children';
import { describeConflicts } from '../records/conflicts';
import { visitPastReadings } from './past';
import {
  ownerIdsOf,
  printed,
  printOf,
  sectionOf,
  type CopyShape,
  type LiveKind,
  type StampedKind,
} from './sections';
import { childrenOf, copiedConflict, copiedTemplate, headOf } from './sharedKinds';

/** A new version of a template ends the old one's `current` on every visit that ever used it. */
const template: LiveKind = {
  name: 'template',
  async read({ rows: { db, workspaceId } }, visitIds) {
    const used = await selectJson<{ ownerId: string; key: string }>(
      db,
      sql`select id as "ownerId", (
          select string_agg(used.id || '/' || (
              select (select current_version = version and not removed from templates
                where workspace_id = ${workspaceId} and id = template_id)
              from template_versions where workspace_id = ${workspaceId} and id = used.id
            ), ',' order by used.id)
          from (select template_version_id union select (named #>> '{}')::uuid
            from jsonb_path_query(jsonb_build_array(unit_templates, former_templates), '$[*].*[*]') as named
          ) as used(id)
        ) as key
        from visits where workspace_id = ${workspaceId} and ${isAnyOf(sql`id`, visitIds)}`,
    );
    return used.map((section) => ({ ...section, print: printOf(section.key) }));
  },
  async fill({ rows }, sections) {
    const used = sections.map(({ key }) =>
      key.split(',').map((one) => one.split('/') as [id: string, isCurrent: string]),
    );
    await rows.loadIds(
      'templateVersion',
      used.flat().map(([id]) => id),
    );
    return used.map((ofVisit) =>
      ofVisit.map(([id, isCurrent]) =>
        copiedTemplate(rows.get('templateVersion', id)!, isCurrent === 'true'),
      ),
    );
  },
};

const openConflicts: LiveKind = {
  name: 'conflicts',
  async read({ rows }, visitIds) {
    const { db, workspaceId } = rows;
    const where = and(eq(conflicts.workspaceId, workspaceId), isAnyOf(conflicts.visitId, visitIds));
    const open = await selectRows(db, conflicts, where, { orderBy: [conflicts.ordinal] });
    const byVisit = groupBy(await describeConflicts(rows, open), ({ visitId }) => visitId ?? '');
    return Object.entries(byVisit).map(([id, own]) => printed(id, own.map(copiedConflict)));
  },
};

/** The records whose `field` holds the id of the visit's request. */
const ofTheRequest = (name: string, type: RecordType, field: string): StampedKind => ({
  name,
  async list({ rows }, wanted) {
    const visits = await rows.loadIds('visit', ownerIdsOf(wanted));
    const requestIds = visits.map(({ requestId }) => requestId);
    const rowsOf = await loadChildren(rows.db, rows.workspaceId, type, field as never, requestIds);
    return visits.flatMap(({ id, requestId }) =>
      rowsOf(requestId).map((row) => sectionOf(id, type, row)),
    );
  },
});

/** The site's copy does not hold a unit that has moved away. */
const movedUnits: StampedKind = {
  name: 'equipment',
  async list({ rows }, wanted) {
    const away = await selectJson<{ visitId: string; unitId: string }>(
      rows.db,
      sql`select visit_id as "visitId", unit_id as "unitId" from copies.named_units
        where workspace_id = ${rows.workspaceId} and ${isAnyOf(sql`visit_id`, ownerIdsOf(wanted))}
          and is_away`,
    );
    await rows.loadIds(
      'equipment',
      away.map(({ unitId }) => unitId),
    );
    return away.flatMap(({ visitId, unitId }) => {
      const unit = rows.get('equipment', unitId);
      return unit ? sectionOf(visitId, 'equipment', unit) : [];
    });
  },
};

export const VISIT_ITSELF = headOf('visit');

export const VISIT_COPY: CopyShape = {
  live: [template, openConflicts],
  stamped: [
    headOf('visit', 'request', 'requestId'),
    ofTheRequest('part', 'part', 'requestId'),
    ofTheRequest('requestPhoto', 'photo', 'ownerId'),
    movedUnits,
    ...VISIT_RECORD_TYPES.map((type) => childrenOf(type, visitFieldOf(type))),
    visitPastReadings,
    // Last, so that a device never opens a visit that it holds only a part of.
    VISIT_ITSELF,
  ],
};
