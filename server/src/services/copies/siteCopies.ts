import { siteScope } from '@emw/core/sync/scopes';
import { loadChildren } from '../records/children';
import type { RowCache } from '../records/rowCache';
import { loadPastReadings, loadPastVisits } from './past';
import { copied, type ScopeRecords } from './records';

export async function loadSiteCopies(rows: RowCache, siteIds: string[]): Promise<ScopeRecords> {
  const { db, workspaceId } = rows;
  const sites = await rows.loadIds('site', siteIds);
  const ids = sites.map(({ id }) => id);
  await rows.load(
    sites.map(({ customerId }) => ({ recordType: 'customer', recordId: customerId })),
  );
  const unitsOf = await loadChildren(db, workspaceId, 'equipment', 'siteId', ids);
  for (const unit of ids.flatMap(unitsOf)) rows.put('equipment', unit);

  const wanted = ids.map((siteId) => ({
    scope: siteScope(siteId),
    siteId,
    unitIds: [siteId, ...unitsOf(siteId).map(({ id }) => id)],
  }));
  const ownerIds = wanted.flatMap(({ unitIds }) => unitIds);
  const componentsOf = await loadChildren(db, workspaceId, 'component', 'equipmentId', ownerIds);
  const coverageOf = await loadChildren(db, workspaceId, 'coverage', 'equipmentId', ownerIds);
  const documentsOf = await loadChildren(db, workspaceId, 'document', 'ownerId', ownerIds);
  const photosOf = await loadChildren(db, workspaceId, 'photo', 'ownerId', ownerIds);
  const pastReadingsOf = await loadPastReadings(rows, wanted);
  const pastVisitsOf = await loadPastVisits(rows, wanted);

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
