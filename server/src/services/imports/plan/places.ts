import { memoize } from 'es-toolkit';
import { isErrorCell, isPlaceholder, quoted } from '../file/cells';
import type { FileRow } from '../file/rows';
import type { Customer, Register, Site } from '../register';
import type { Findings } from './findings';
import { groupedBy, keyOf, type Group } from './keys';
import { wordsIn } from './likeness';

/** A customer or a site that the file speaks of, with the rows that turn out to be its own. */
export interface Party {
  name: string;
  known?: Customer;
  rows: FileRow[];
}

export interface Place {
  name: string;
  known?: Site;
  customer: Party;
  /** As it will be saved, and the row that gave it. */
  address?: string;
  addressRow?: number;
  rows: FileRow[];
}

/** A chain's sites may all have one name, and each is not compared with all the others. */
const MOST_COMPARED = 100;

const addressKeyOf = (address?: string): string => wordsIn(address ?? '').join(' ');

function areAlike(one = '', other = ''): boolean {
  const [words, others] = [wordsIn(one), wordsIn(other)];
  const shared = words.filter((word) => others.includes(word)).length;
  return shared > 0 && shared * 2 >= Math.min(words.length, others.length);
}

function askAboutAddress(findings: Findings, row: FileRow, place: Place): string | undefined {
  const [had, given] = [quoted(place.address ?? ''), quoted(row.address ?? '')];
  const where = place.addressRow ? `in row ${place.addressRow}` : 'in the register';
  return findings.ask({
    kind: 'address',
    row: row.row,
    message: `The site ${quoted(row.site)} has the address ${given} here, and ${had} ${where}. Which is right?`,
    choices: {
      keep: `Keep ${had}`,
      change: `Change it to ${given}`,
      new: 'Both: they are two sites',
    },
  });
}

/** The sites that the rows of one customer's site name may mean, by the key of a row's address. */
function placesByAddress(
  rows: Group<FileRow>,
  known: Place[],
  customer: () => Party,
  findings: Findings,
): Map<string, Group<Place>> {
  const inFile = groupedBy(rows, ({ address }) => addressKeyOf(address) || undefined);
  const byAddress = groupedBy(known, ({ address }) => addressKeyOf(address) || undefined);
  const all = [...known];
  const add = (): Place => {
    const place = { name: rows[0].site, customer: customer(), rows: [] };
    all.push(place);
    return place;
  };
  // Those whose own address the file lacks. A new address may be theirs.
  const unclaimed = new Set(known.filter(({ address }) => !inFile.has(addressKeyOf(address))));

  for (const [key, [first]] of inFile) {
    if (byAddress.has(key)) continue;
    const [only] = unclaimed.size === 1 ? unclaimed : [];
    const rival =
      all.slice(-MOST_COMPARED).find(({ address }) => areAlike(address, first.address)) ?? only;
    const answer = rival?.address ? askAboutAddress(findings, first, rival) : 'change';
    const place = rival && answer !== 'new' ? rival : add();
    if (answer === 'change' || answer === 'new') {
      Object.assign(place, { address: first.address, addressRow: first.row });
    }
    unclaimed.delete(place);
    byAddress.set(key, [place]);
  }
  if (all.length === 0) add();
  return byAddress.set('', all as Group<Place>);
}

/**
 * The sites that each row may mean: one, unless several have its name and no address tells them
 * apart. Rows that mean the same sites share one list.
 */
export function placeRows(
  rows: FileRow[],
  register: Register,
  findings: Findings,
): Map<FileRow, Group<Place>> {
  const customers = groupedBy(register.customers, ({ name }) => keyOf(name));
  const sites = groupedBy(register.sites, ({ customer, name }) => keyOf(customer.name, name));
  const knownParty = memoize((known: Customer): Party => ({ name: known.name, known, rows: [] }));
  const newParties = new Map<string, Party>();

  function partyNamed(name: string): Party {
    const key = keyOf(name);
    const [known] = customers.get(key) ?? [];
    if (known) return knownParty(known);
    if (!newParties.has(key)) newParties.set(key, { name, rows: [] });
    return newParties.get(key) as Party;
  }
  function knownPlace(known: Site): Place {
    const { name, addressText: text, customer } = known;
    const address = !text || isPlaceholder(text) || isErrorCell(text) ? undefined : text;
    return { name, known, customer: knownParty(customer), address, rows: [] };
  }

  const placed = new Map<FileRow, Group<Place>>();
  for (const [key, here] of groupedBy(rows, (row) => keyOf(row.customer, row.site))) {
    const known = sites.get(key)?.map(knownPlace) ?? [];
    const places = placesByAddress(here, known, () => partyNamed(here[0].customer), findings);
    for (const row of here) placed.set(row, places.get(addressKeyOf(row.address)) as Group<Place>);
  }
  return placed;
}

/** None where the row leaves it open. Sites that nothing tells apart stand for one another. */
export const onlyPlaceOf = ([first, ...others]: Group<Place>): Place | undefined =>
  others.every(({ address }) => addressKeyOf(address) === addressKeyOf(first.address))
    ? first
    : undefined;
