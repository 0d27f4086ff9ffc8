import { COLUMN_GROUPS, REGISTER_COLUMNS } from '@emw/core/records/registerFile';
import { quoted } from '../file/cells';
import type { FileRow } from '../file/rows';
import type { Findings } from './findings';
import { keyOf, labelKeyOf, type Group } from './keys';
import { DETAILS, differOn, identifies, type Likeness, type LikenessOf } from './likeness';
import type { Place } from './places';

/** One unit as a file lists it: in one row, or in one for each of its plans or contracts. */
export interface Listing {
  /** Its first row, with the details that only later ones give. */
  row: FileRow;
  rows: FileRow[];
  likeness: Likeness;
  places: Group<Place>;
  /** An earlier unit of the file that has the same serial, make and model. */
  twin?: Listing;
}

const { warranty, contract, plan } = COLUMN_GROUPS;
const TERMS = [...warranty, ...contract, ...plan];
const OWN_CELLS = [...DETAILS, ...warranty, 'qrCode'] as const;

const termsKeyOf = (row: FileRow): string => JSON.stringify(TERMS.map((field) => row[field]));

function bringsMore({ rows }: Listing, row: FileRow): boolean {
  const isRepeat = rows.some((earlier) => termsKeyOf(earlier) === termsKeyOf(row));
  return TERMS.some((field) => row[field]) && (Boolean(row.qrCode) || !isRepeat);
}

function identityOf({ qrCode, customer, site }: FileRow, likeness: Likeness): string | undefined {
  if (qrCode) return labelKeyOf(qrCode);
  const { serial, tag, manufacturer, model } = likeness;
  if (identifies(serial)) return keyOf(customer, site, serial, manufacturer, model);
  return identifies(tag) ? keyOf(customer, site, tag) : undefined;
}

/** The first column in which a row says otherwise than the unit's earlier ones. */
function contradictionOf(earlier: Listing, { row, likeness, places }: Listing): string | undefined {
  const detail = DETAILS.find((one) => differOn(earlier.likeness, likeness, one));
  if (detail) return REGISTER_COLUMNS[detail];
  if (!places.some((place) => earlier.places.includes(place))) return REGISTER_COLUMNS.site;
  const retired = new Set([row.retired, earlier.row.retired]);
  return retired.has(true) && retired.has(false) ? REGISTER_COLUMNS.retired : undefined;
}

/** The file's units. A row that says nothing of one only lists its site. */
export function listUnits(
  rows: FileRow[],
  placesOf: Map<FileRow, Group<Place>>,
  findings: Findings,
  likenessOf: LikenessOf,
): { listings: Listing[]; siteRows: FileRow[] } {
  const [listings, siteRows]: [Listing[], FileRow[]] = [[], []];
  const byIdentity = new Map<string, Listing>();

  for (const row of rows) {
    if (!OWN_CELLS.some((field) => row[field])) {
      if (!TERMS.some((field) => row[field])) siteRows.push(row);
      else {
        const message = 'A contract or a plan needs a unit. Name the unit, or empty those cells.';
        findings.refuse(row.row, message);
      }
      continue;
    }
    const likeness = likenessOf(row);
    const listing: Listing = {
      row,
      rows: [row],
      likeness,
      places: placesOf.get(row) as Group<Place>,
    };
    const identity = identityOf(row, likeness);
    const earlier = identity === undefined ? undefined : byIdentity.get(identity);
    const contradiction = earlier && contradictionOf(earlier, listing);

    if (earlier && !contradiction && bringsMore(earlier, row)) {
      earlier.rows.push(row);
      for (const detail of DETAILS) earlier.row[detail] ??= row[detail];
      earlier.row.retired ??= row.retired;
      earlier.likeness = likenessOf(earlier.row);
    } else if (earlier && row.qrCode) {
      const [differs, remedy] = contradiction
        ? [`, where ${contradiction} differs`, 'Make them agree, or empty the code']
        : ['', 'Empty it'];
      findings.refuse(
        row.row,
        `Label code ${quoted(row.qrCode)} is also in row ${earlier.row.row}${differs}. ${remedy} here if this is a new unit.`,
      );
    } else {
      if (identity !== undefined) byIdentity.set(identity, listing);
      if (identifies(likeness.serial)) listing.twin = earlier;
      listings.push(listing);
    }
  }
  return { listings, siteRows };
}
