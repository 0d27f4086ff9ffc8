import { unitNameOf } from '@emw/core/records/names';
import { countBy } from 'es-toolkit';
import { quoted } from '../file/cells';
import type { FormerValues, Unit } from '../register';
import type { Findings } from './findings';
import { groupedBy, keyOf, labelKeyOf } from './keys';
import {
  DETAILS,
  identifies,
  judgeAtSite,
  judgeByLabel,
  judgeByName,
  judgeMove,
  type Detail,
  type Likeness,
  type LikenessOf,
} from './likeness';
import type { Listing } from './listings';
import { Pairing, type Candidate } from './pairing';

/** Whether the unit already has the listing's cover and plans. */
type HoldsTerms = (listing: Listing, unit: Unit) => boolean;
type Side = Listing | Candidate;

/** The listings that mean the same sites, and the units there. */
interface Scene {
  listings: Listing[];
  candidates: Candidate[];
}

const IDENTIFIERS = ['serial', 'tag'] as const;
/** Of the units at one site that share a name. */
const MOST_COMPARED = 200;

const isIdentified = ({ likeness }: Side): boolean =>
  IDENTIFIERS.some((one) => identifies(likeness[one]));

const keyIn =
  (details: readonly Detail[]) =>
  ({ likeness }: Side): string =>
    details.map((detail) => likeness[detail]).join('\0');

const areAlike = (sides: Side[]): boolean => new Set(sides.map(keyIn(DETAILS))).size === 1;

function filledIn({ likeness }: Listing): readonly Detail[] {
  const filled = DETAILS.filter((detail) => likeness[detail]);
  return filled.length > 0 ? filled : DETAILS;
}

/** Listings that a unit already agrees with, those that say the most first. */
function pairAgreeing(pairing: Pairing, scene: Scene, holdsTerms: HoldsTerms): void {
  const patterns = [
    ...groupedBy(scene.listings.filter(pairing.isOpen), (one) => filledIn(one).join()).values(),
  ].sort(([one], [other]) => filledIn(other).length - filledIn(one).length);

  for (const listings of patterns) {
    const key = keyIn(filledIn(listings[0]));
    const byKey = groupedBy(scene.candidates.filter(pairing.isOpen), key);
    for (const [value, alike] of groupedBy(listings, key)) {
      const open: Candidate[] = byKey.get(value) ?? [];
      // Three rows "Freezer" may differ only in their plans.
      for (const listing of alike.length + open.length > 2 ? alike : []) {
        const at = open.slice(0, MOST_COMPARED).findIndex(({ unit }) => holdsTerms(listing, unit));
        if (at >= 0) pairing.pair(listing, open.splice(at, 1)[0] as Candidate);
      }
      const left = alike.filter(pairing.isOpen);
      if (left.length < open.length) continue;
      open.forEach((candidate, at) => pairing.pair(left[at] as Listing, candidate));
    }
  }
}

/** A serial or tag that several units or listings share identifies none of them. */
function pairByIdentifier(pairing: Pairing, scene: Scene, where: 'site' | 'customer'): void {
  for (const shared of IDENTIFIERS) {
    if (!scene.listings.some(pairing.isOpen) || !scene.candidates.some(pairing.isOpen)) return;
    const key = ({ likeness }: Side): string | undefined =>
      identifies(likeness[shared]) ? likeness[shared] : undefined;
    const byKey = groupedBy(scene.candidates, key);
    for (const [value, [listing, ...others]] of groupedBy(scene.listings, key)) {
      const [candidate, ...rivals] = byKey.get(value) ?? [];
      if (!candidate || others.length + rivals.length > 0) continue;
      if (!pairing.isOpen(listing) || !pairing.isOpen(candidate)) continue;
      const { unit, likeness } = candidate;
      const verdict = (where === 'site' ? judgeAtSite : judgeMove)(
        listing.likeness,
        likeness,
        shared,
      );
      const why = `has the ${shared} of ${quoted(unitNameOf(unit))} at ${quoted(unit.site.name)}`;
      pairing.settle(listing, candidate, verdict, why);
    }
  }
}

const titleOf = ({ name, manufacturer, model }: Likeness): string | undefined =>
  name || (model && keyOf(manufacturer, model)) || undefined;

function pairByName(pairing: Pairing, scene: Scene, former: FormerValues): void {
  const open = scene.candidates.filter(pairing.isOpen);
  if (open.length === 0) return;
  const byTitle = groupedBy(open, ({ likeness }) => titleOf(likeness));
  const byFormerName = groupedBy(
    open.flatMap((one) => (former.get(one.unit.id) ?? []).map((name) => ({ one, name }))),
    ({ name }) => keyOf(name),
  );
  const wanted = groupedBy(scene.listings.filter(pairing.isOpen), (one) => titleOf(one.likeness));

  for (const [title, listings] of wanted) {
    const named = byTitle.get(title);
    const namesakes = (named ?? byFormerName.get(title)?.map(({ one }) => one) ?? []).slice(
      0,
      MOST_COMPARED,
    );
    const claims = listings.map((listing) => ({
      listing,
      candidates: namesakes.filter(
        (one) => judgeByName(listing.likeness, one.likeness) !== 'other',
      ),
    }));
    const claimCounts = countBy(
      claims.flatMap(({ candidates }) => candidates),
      ({ unit }) => unit.id,
    );
    const isAllOne =
      listings.length >= namesakes.length && areAlike(listings) && areAlike(namesakes);

    for (const { listing, candidates } of claims) {
      const left = candidates.filter(pairing.isOpen);
      const [first] = left;
      if (!first) continue;
      const isOnly = candidates.length === 1 && claimCounts[first.unit.id] === 1;
      const isSame = judgeByName(listing.likeness, first.likeness) === 'same';
      if (named && isSame && (isOnly || isAllOne)) pairing.pair(listing, first);
      else pairing.ask(listing, left, `has the ${named ? 'name' : 'earlier name'} of a unit there`);
    }
  }
}

/** Finds the unit that each listing describes, surest evidence first, and asks where it is not sure. */
export function matchUnits(
  listings: Listing[],
  units: Unit[],
  known: { former: FormerValues; findings: Findings; holdsTerms: HoldsTerms },
  likenessOf: LikenessOf,
): Pairing['units'] {
  const pairing = new Pairing(known.findings);
  const candidates = units.map((unit) => ({ unit, likeness: likenessOf(unit) }));

  const labelled = listings.filter(({ row }) => row.qrCode);
  const byLabel = groupedBy(labelled.length > 0 ? candidates : [], ({ unit }) =>
    labelKeyOf(unit.qrCode),
  );
  for (const listing of labelled) {
    const [candidate] = byLabel.get(labelKeyOf(listing.row.qrCode)) ?? [];
    if (!candidate) continue;
    const why = `has the label code of ${quoted(unitNameOf(candidate.unit))}`;
    pairing.settle(listing, candidate, judgeByLabel(listing.likeness, candidate.likeness), why);
  }

  const bySite = groupedBy(candidates, ({ unit }) => unit.site);
  const atSites = [...groupedBy(listings, ({ places }) => places)].map(([places, here]) => ({
    listings: here,
    candidates: places.flatMap(({ known: site }) => (site && bySite.get(site)) ?? []),
  }));
  const byCustomer = groupedBy(candidates, ({ unit }) => keyOf(unit.site.customer.name));
  const atCustomers = [...groupedBy(listings, ({ row }) => keyOf(row.customer))].map(
    ([customer, own]) => ({ listings: own, candidates: byCustomer.get(customer) ?? [] }),
  );
  const scenes = atSites.filter((scene) => scene.candidates.length > 0);

  for (const scene of scenes) {
    const identified = { ...scene, listings: scene.listings.filter(isIdentified) };
    pairAgreeing(pairing, identified, known.holdsTerms);
    pairByIdentifier(pairing, scene, 'site');
  }
  for (const scene of atCustomers) pairByIdentifier(pairing, scene, 'customer');
  for (const scene of scenes) pairAgreeing(pairing, scene, known.holdsTerms);
  for (const scene of scenes) pairByName(pairing, scene, known.former);
  for (const listing of listings) pairing.askAboutTwin(listing);
  return pairing.units;
}
