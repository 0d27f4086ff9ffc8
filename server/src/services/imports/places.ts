import { randomUUID } from 'node:crypto';
import type { RecordSave } from '../../base/write/saveRecords';
import { groupedBy, keyOf } from './keys';
import type { Register, Site, Unit } from './register';
import type { UnitRow } from './unitRows';

export interface Placement {
  siteId: string;
  /** Set on the first row that gives a known site another address. */
  readdressed?: Site;
}

export interface Places {
  /** A row is absent when it could mean several sites. */
  ofRow: Map<UnitRow, Placement>;
  saves: RecordSave[];
}

const placeOf = (site: Site): string => keyOf(site.customer.name, site.name);

/** Finds or makes each row's site. Sites that share a name are told apart by their address. */
export function placeRows(rows: UnitRow[], register: Register, units: Map<UnitRow, Unit>): Places {
  const places: Places = { ofRow: new Map(), saves: [] };
  const knownSites = groupedBy(register.sites, placeOf);
  const customerIds = new Map(
    register.customers.toReversed().map(({ id, name }) => [keyOf(name), id]),
  );

  function addSite({ customer, site: name, address: addressText }: UnitRow): string {
    let customerId = customerIds.get(keyOf(customer));
    if (!customerId) {
      customerIds.set(keyOf(customer), (customerId = randomUUID()));
      places.saves.push({ type: 'customer', id: customerId, values: { name: customer } });
    }
    const id = randomUUID();
    places.saves.push({ type: 'site', id, values: { customerId, name, addressText } });
    return id;
  }

  for (const [place, here] of groupedBy(rows, (row) => keyOf(row.customer, row.site))) {
    const known = knownSites.get(place) ?? [];
    const idsByAddress = new Map(
      known.toReversed().map(({ id, addressText }) => [keyOf(addressText), id]),
    );
    const byAddress = groupedBy(here, ({ address }) => address && keyOf(address));
    const newAddresses = [...byAddress].filter(([address]) => !idsByAddress.has(address));
    const unnamedSites = known.filter(({ addressText }) => !byAddress.has(keyOf(addressText)));
    // One new address, for the one site whose own address the file lacks, is a correction.
    const corrected =
      newAddresses.length === 1 && unnamedSites.length === 1 ? unnamedSites[0] : undefined;

    for (const [address, [first]] of newAddresses as [string, [UnitRow]][]) {
      idsByAddress.set(address, corrected?.id ?? addSite(first));
      if (!corrected) continue;
      const { id, revs: baseRevs } = corrected;
      places.saves.push({ type: 'site', id, baseRevs, values: { addressText: first.address } });
      places.ofRow.set(first, { siteId: id, readdressed: corrected });
    }
    if (idsByAddress.size === 0) idsByAddress.set('', addSite(here[0] as UnitRow));
    const [onlySite, ...others] = new Set(idsByAddress.values());

    for (const row of here.filter((one) => !places.ofRow.has(one))) {
      const current = units.get(row)?.site;
      const stays =
        current &&
        placeOf(current) === place &&
        (!row.address || keyOf(row.address) === keyOf(current.addressText));
      const siteId = stays
        ? current.id
        : (idsByAddress.get(keyOf(row.address)) ?? (others.length === 0 ? onlySite : undefined));
      if (siteId) places.ofRow.set(row, { siteId });
    }
  }
  return places;
}
