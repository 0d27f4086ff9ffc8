import { siteScope } from '@emw/core/sync/scopes';
import { loadChildren } from '../records/children';
import { isWellFormedId, type RowCache } from '../records/rowCache';
import { loadPastReadings, loadPastVisits } from './past';
import { copied, type ScopeRecords } from './records';

export async function loadSiteCopies(rows: RowCache, siteIds: string[]): Promise<ScopeRecords> {
  const { db, workspaceId } = rows;
  const wellFormed = siteIds.filter((id) => isWellFormedId('site', id));
  const [sites, unitsOf] = await Promise.all([
    rows.loadIds('site', siteIds),
    loadChildren(db, workspaceId, 'equipment', 'siteId', wellFormed),
  ]);
  const ids = sites.map(({ id }) => id);
  for (const unit of ids.flatMap(unitsOf)) rows.put('equipment', unit);

  const wanted = ids.map((siteId) => ({
    scope: siteScope(siteId),
    siteId,
    unitIds: [siteId, ...unitsOf(siteId).map(({ id }) => id)],
  }));
  const ownerIds = wanted.flatMap(({ unitIds }) => unitIds);
  const [componentsOf, coverageOf, documentsOf, photosOf, pastReadingsOf, pastVisitsOf] =
    await Promise.all([
      loadChildren(db, workspaceId, 'component', 'equipmentId', ownerIds),
      loadChildren(db, workspaceId, 'coverage', 'equipmentId', ownerIds),
      loadChildren(db, workspaceId, 'document', 'ownerId', ownerIds),
      loadChildren(db, workspaceId, 'photo', 'ownerId', ownerIds),
      loadPastReadings(rows, wanted),
      loadPastVisits(rows, wanted),
      rows.loadWithParents(
        ids.map((recordId) => ({ recordType: 'site', recordId })),
        1,
      ),
    ]);

  return new Map(
    wanted.map(({ scope, siteId, unitIds }) => {
      const site = rows.get('site', siteId);
      const records = [
        ...copied('site', [site]),
        ...copied('customer', [rows.get('customer', site?.customerId ?? '')]),
        ...copied('equipment', unitsOf(siteId)),
        ...copied('component', unitIds.flatMap(componentsOf)),
        ...copied('coverage', unitIds.flatMap(coverageOf)),
        ...copied('document', unitIds.flatMap(documentsOf)),
        ...copied('photo', unitIds.flatMap(photosOf)),
        ...pastReadingsOf(scope),
        ...pastVisitsOf(scope),
      ];
      return [scope, records];
    }),
  );
}
