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
import { listUnits, type Listing } from './listings';
import { PlanReader } from './maintenance';
import { matchUnits } from './matchUnits';
import { recogniseNames } from './names';
import { nameIn } from './pairing';
import { onlyPlaceOf, placeRows, type Party, type Place } from './places';
import { problemOf } from './rowChecks';
import { Summary } from './summary';
import { recordMaker, type MakeRecord, type UndoneRecords } from './undone';
import { unitChangeOf, unitValuesOf } from './unitEdits';

export interface Known {
  register: Register;
  former: FormerValues;
  undone: UndoneRecords;
  today: string;
}

export interface ImportPlan {
  /** A list for each customer, site and unit, after those that it points to. */
  edits: Edit[][];
  summary: Summary;
}

interface Planning extends ImportPlan, Known {
  findings: Findings;
  make: MakeRecord;
  planReader: PlanReader;
  renamed: Map<string, string>;
}

/** Returns each site's id. */
function planPlaces(
  planning: Planning,
  places: Set<Place>,
  withUnits: Set<Place>,
): Map<Place, string> {
  const { findings, make, renamed, edits, summary } = planning;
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
      edits.push([edit]);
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
  return new Map(
    [...places].map((place) => {
      const { customer, address: addressText } = place;
      const values = { customerId: customerIds.get(customer), addressText };
      return [place, plan('site', place, values, `Site of ${customer.name}`)];
    }),
  );
}

function planUnit(planning: Planning, listing: Listing, siteId: string, unit?: Unit): void {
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
    planning.edits.push(edits);
    const change = {
      row: row.row,
      type: 'equipment',
      action: unit ? 'update' : 'create',
      unit: unit ? unitNameOf(unit) : nameIn(row),
      place: `${row.customer} · ${row.site}`,
    } as const;
    summary.add(change, edits, { unit, isListed: true });
  }
}

/** What importing these rows would do. No I/O, so the preview and the import cannot disagree. */
export function planImport(rows: FileRow[], known: Known, findings: Findings): ImportPlan {
  const { register, former } = known;
  const renamed = recogniseNames(rows, register, former, findings);
  const placesOf = placeRows(rows, register, findings);
  const { listings, siteRows } = listUnits(rows, placesOf, findings);
  const planReader = new PlanReader(register.checklists, former, findings);
  const holdsTerms = (listing: Listing, { id, cover, plans }: Unit): boolean =>
    planReader.holdsAll(listing.rows, plans) &&
    coverEdits(listing.rows, id, cover).edits.length === 0;
  const units = matchUnits(listings, register.units, { former, findings, holdsTerms });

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

  const [edits, summary, make] = [[], new Summary(), recordMaker(known.undone)];
  const planning: Planning = { ...known, findings, make, planReader, renamed, edits, summary };
  const siteIds = planPlaces(planning, places, withUnits);
  for (const [at, listing] of listings.entries()) {
    const siteId = siteIds.get(placed[at] as Place);
    if (siteId) planUnit(planning, listing, siteId, units.get(listing) ?? undefined);
  }
  for (const { row, type, values } of planning.edits.flat()) {
    for (const [field, message] of Object.entries(newValueErrorsOf(type, values))) {
      findings.refuse(
        row,
        `${fieldLabelOf(type, field)} ${quoted(String(values[field]))} cannot be saved. ${message}`,
      );
    }
  }
  return { edits, summary };
}
