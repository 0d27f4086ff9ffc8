import { unitNameOf } from '@emw/core/records/names';
import { fieldLabelOf, type Values } from '@emw/core/records/registry';
import { newValueErrorsOf } from '@emw/core/rules/newValues';
import { quoted } from '../file/cells';
import type { FileRow } from '../file/rows';
import type { FormerValues, Register, Unit } from '../register';
import { contactsOf } from './contacts';
import { coverEdits } from './cover';
import { changeOf, type Edit } from './edits';
import type { Findings } from './findings';
import type { Group } from './keys';
import { likenessReader } from './likeness';
import { listUnits, type Listing } from './listings';
import { PlanReader } from './maintenance';
import { matchUnits } from './matchUnits';
import { recogniseNames } from './names';
import { nameIn } from './pairing';
import { onlyPlaceOf, placeRows, type Party, type Place } from './places';
import { problemOf } from './rowChecks';
import type { Summary } from './summary';
import { recordMaker, type MakeRecord, type UndoneRecords } from './undone';
import { unitChangeOf, unitValuesOf } from './unitEdits';

export interface Known {
  register: Register;
  former: FormerValues;
  undone: UndoneRecords;
  today: string;
}

interface Planning extends Known {
  summary: Summary;
  findings: Findings;
  make: MakeRecord;
  planReader: PlanReader;
  renamed: Map<string, string>;
}

function planPlaces(
  planning: Planning,
  places: Set<Place>,
  withUnits: Set<Place>,
): { edits: Edit[]; siteIds: Map<Place, string> } {
  const { findings, make, renamed, summary } = planning;
  const edits: Edit[] = [];
  function plan(
    type: 'customer' | 'site',
    one: Party | Place,
    more: Values,
    place: string,
  ): string {
    const { known, name, rows } = one;
    const row = rows[0]?.row ?? 0;
    const values = { ...more, ...contactsOf(type, one, findings) };
    const edit = known
      ? changeOf(row, type, known, { name: renamed.get(known.id), ...values })
      : make(row, type, { name, ...values });
    if (edit) {
      const isListed = !!known || ('customer' in one && !withUnits.has(one));
      edits.push(edit);
      summary.add({ row, type, action: known ? 'update' : 'create', unit: name, place }, [edit], {
        isListed,
      });
    }
    return edit?.id ?? known?.id ?? '';
  }

  const parties = new Set([...places].map(({ customer }) => customer));
  const customerIds = new Map(
    [...parties].map((one) => [one, plan('customer', one, {}, 'Customer')]),
  );
  const siteIds = new Map(
    [...places].map((place) => {
      const { customer, address: addressText } = place;
      const values = { customerId: customerIds.get(customer), addressText };
      return [place, plan('site', place, values, `Site of ${customer.name}`)];
    }),
  );
  return { edits, siteIds };
}

function planUnit(planning: Planning, listing: Listing, siteId: string, unit?: Unit): Edit[] {
  const { findings, make, planReader, former, today, summary } = planning;
  const { row, rows } = listing;
  const own = unit
    ? unitChangeOf(listing, siteId, unit, former)
    : make(row.row, 'equipment', unitValuesOf(listing, siteId));
  const id = unit?.id ?? own?.id ?? '';
  const isRetired = row.retired ?? unit?.retired ?? false;
  const cover = coverEdits(rows, id, unit?.cover ?? []);
  const plans = planReader.editsOf(rows, id, unit?.plans ?? [], isRetired);

  const problems = [...cover.problems, ...plans.problems];
  for (const one of rows) {
    const message = problemOf(one, today, unit);
    if (message) problems.push({ row: one.row, message });
  }
  const edits = (own ? [own] : []).concat(cover.edits, plans.edits);
  if (problems.length > 0) findings.problems.push(...problems);
  else if (edits.length === 0) summary.counts.unchanged++;
  else {
    const change = {
      row: row.row,
      type: 'equipment',
      action: unit ? 'update' : 'create',
      unit: unit ? unitNameOf(unit) : nameIn(row),
      place: `${row.customer} · ${row.site}`,
    } as const;
    summary.add(change, edits, { unit, isListed: true });
  }
  return problems.length > 0 ? [] : edits;
}

function checked(edits: Edit[], findings: Findings): Edit[] {
  for (const { row, type, values } of edits) {
    for (const [field, message] of Object.entries(newValueErrorsOf(type, values))) {
      findings.refuse(
        row,
        `${fieldLabelOf(type, field)} ${quoted(String(values[field]))} cannot be saved. ${message}`,
      );
    }
  }
  return edits;
}

/**
 * What importing these rows would do: a list for each customer, site and unit, after those that it
 * points to. They come one at a time, so `findings` and `summary` are whole only after the last.
 * No I/O, so the preview and the import cannot disagree.
 */
export function* planImport(
  rows: FileRow[],
  known: Known,
  findings: Findings,
  summary: Summary,
): Generator<Edit[]> {
  const { register, former } = known;
  const renamed = recogniseNames(rows, register, former, findings);
  const placesOf = placeRows(rows, register, findings);
  const likenessOf = likenessReader();
  const { listings, siteRows } = listUnits(rows, placesOf, findings, likenessOf);
  const planReader = new PlanReader(register.checklists, former, findings);
  const holdsTerms = (listing: Listing, { id, cover, plans }: Unit): boolean =>
    planReader.holdsAll(listing.rows, plans) &&
    coverEdits(listing.rows, id, cover).edits.length === 0;
  const units = matchUnits(listings, register.units, { former, findings, holdsTerms }, likenessOf);

  const places = new Set<Place>();
  function settle(own: FileRow[], among: Group<Place>, unit?: Unit): Place | undefined {
    const place = among.find((one) => unit && one.known === unit.site) ?? onlyPlaceOf(among);
    for (const row of own) {
      place?.rows.push(row);
      place?.customer.rows.push(row);
      if (place) places.add(place);
      else {
        const message = `Several sites are called ${quoted(row.site)}. Fill in the address of the one meant.`;
        findings.refuse(row.row, message);
      }
    }
    return place;
  }
  const placed = listings.map((listing) => {
    const unit = units.get(listing);
    return unit === null ? undefined : settle(listing.rows, listing.places, unit);
  });
  const withUnits = new Set(places);
  for (const row of siteRows) settle([row], placesOf.get(row) as Group<Place>);

  const make = recordMaker(known.undone);
  const planning: Planning = { ...known, findings, make, planReader, renamed, summary };
  const { edits, siteIds } = planPlaces(planning, places, withUnits);
  for (const edit of edits) yield checked([edit], findings);
  for (const [at, listing] of listings.entries()) {
    const siteId = siteIds.get(placed[at] as Place);
    const unit = units.get(listing) ?? undefined;
    if (siteId) yield checked(planUnit(planning, listing, siteId, unit), findings);
  }
}
