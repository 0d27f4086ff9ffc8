import { serialKeyOf } from '@emw/core/rules/serials';
import { once } from 'es-toolkit';
import { quoted } from '../file/cells';
import type { FileRow } from '../file/rows';
import type { Customer, FormerValues, Register, Site, Unit } from '../register';
import type { Findings } from './findings';
import { groupedBy, keyOf, labelKeyOf } from './keys';
import { detailKeyOf, identifies } from './likeness';

type Clues = Partial<Record<'name' | 'serial' | 'qrCode' | 'address', string | null>> & {
  customer: string;
  site: string;
};

interface Level<Named> {
  kind: 'customer' | 'site';
  known: Named[];
  /** A name is only ever compared with others that have the same owner. */
  ownerOf(record: Named): string;
  ownerIn(row: FileRow): string;
  of(unit: Unit): Named;
  /** What a unit's row has in common with it when only this name is written otherwise. */
  tracesOf(clues: Clues): string[];
}

const cluesOf = ({ name, serial, qrCode, site }: Unit): Clues => ({
  ...{ name, serial, qrCode },
  ...{ customer: site.customer.name, site: site.name, address: site.addressText },
});

function customerTracesOf({ site, name, serial, qrCode, address }: Clues): string[] {
  const serialKey = detailKeyOf('serial', serial);
  const marks = [
    qrCode && labelKeyOf(qrCode),
    identifies(serialKey) && keyOf(name, serialKey),
    address && name && keyOf(name, address),
  ];
  return marks.flatMap((mark) => (mark ? keyOf(site, mark) : []));
}

/** Without the address, the same units under another site's name have simply moved. */
const siteTracesOf = ({ customer, name, address }: Clues): string[] =>
  address && name ? [keyOf(customer, address, name)] : [];

function recognise<Named extends Customer | Site>(
  level: Level<Named>,
  rows: FileRow[],
  { units, former, findings, renamed }: Recognition,
): void {
  const { kind, known, ownerOf, ownerIn } = level;
  const keyFor = (record: Named, name = record.name): string => keyOf(ownerOf(record), name);
  const current = new Set(known.map((record) => keyFor(record)));
  const inFile = groupedBy(rows, (row) => keyOf(ownerIn(row), row[kind]));
  const byFormerName = new Map(
    known.flatMap((one) => (former.get(one.id) ?? []).map((name) => [keyFor(one, name), one])),
  );
  const byLetters = groupedBy(known, (one) => keyFor(one, serialKeyOf(one.name) || one.name));
  const byTrace = once(() => {
    const unnamed = units.filter((unit) => !inFile.has(keyFor(level.of(unit))));
    return new Map(
      unnamed.flatMap((unit) => level.tracesOf(cluesOf(unit)).map((one) => [one, level.of(unit)])),
    );
  });

  for (const [key, group] of inFile) {
    if (current.has(key)) continue;
    const [first] = group;
    const name = first[kind];
    const formerly = byFormerName.get(key);
    const spelled = byLetters.get(keyOf(ownerIn(first), serialKeyOf(name)))?.[0];
    const traced = (): Named | undefined =>
      byTrace().size === 0
        ? undefined
        : group
            .flatMap(level.tracesOf)
            .map((trace) => byTrace().get(trace))
            .find(Boolean);
    const record = formerly ?? spelled ?? traced();
    if (!record) continue;

    const why = formerly ? 'is the earlier name of' : spelled ? 'is much like' : 'has units of';
    const answer = findings.ask({
      kind,
      row: first.row,
      message: `The ${kind} ${quoted(name)} ${why} ${quoted(record.name)}. Is it the same ${kind}?`,
      choices: {
        same: `Yes, keep the name ${quoted(record.name)}`,
        rename: `Yes, rename it ${quoted(name)}`,
        new: `No, a new ${kind}`,
      },
    });
    if (answer === 'new') continue;
    if (answer === 'rename') renamed.set(record.id, name);
    for (const row of group) row[kind] = record.name;
  }
}

interface Recognition {
  units: Unit[];
  former: FormerValues;
  findings: Findings;
  renamed: Map<string, string>;
}

/**
 * Asks about each unknown customer or site that may be a known one, and gives its rows the known
 * name. Returns the new names, by id, of those that are to be renamed.
 */
export function recogniseNames(
  rows: FileRow[],
  { customers, sites, units }: Register,
  former: FormerValues,
  findings: Findings,
): Map<string, string> {
  const recognition = { units, former, findings, renamed: new Map<string, string>() };
  const customerLevel: Level<Customer> = {
    kind: 'customer',
    known: customers,
    ownerOf: () => '',
    ownerIn: () => '',
    of: ({ site }) => site.customer,
    tracesOf: customerTracesOf,
  };
  const siteLevel: Level<Site> = {
    kind: 'site',
    known: sites,
    ownerOf: ({ customer }) => customer.name,
    ownerIn: ({ customer }) => customer,
    of: ({ site }) => site,
    tracesOf: siteTracesOf,
  };
  recognise(customerLevel, rows, recognition);
  recognise(siteLevel, rows, recognition);
  return recognition.renamed;
}
