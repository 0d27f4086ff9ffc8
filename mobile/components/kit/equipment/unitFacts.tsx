import type { ReactElement } from 'react';
import type { Editable } from '@emw/core/records/registry';
import { joined } from '@emw/core/utils/text';
import { coverageStateOn } from '@emw/core/rules/coverage';
import { printedCodeOf } from '@emw/core/rules/labels';
import { Badge } from '@/components/ui/Badge';
import type { Fact } from '@/components/ui/Facts';
import { dayOf, formatDate } from '@/lib/format';
import { retiredBadge } from './unitListing';

type Coverage = Editable<'coverage'>;

export const COVERAGE_NAMES = { warranty: 'Warranty', contract: 'Contract' };

const COVERAGE_BADGES = {
  in_force: { label: 'In force', tone: 'success' },
  not_started: { label: 'Not started', tone: 'info' },
  ended: { label: 'Ended', tone: 'neutral' },
} as const;

export const coverageBadgeOf = (term: Coverage): ReactElement => (
  <Badge {...COVERAGE_BADGES[coverageStateOn(term, dayOf())]} />
);

export const coverageWordsOf = ({ startsAt, endsAt, reference }: Coverage): string =>
  joined([
    startsAt ? `${formatDate(startsAt)} to ${formatDate(endsAt)}` : `Until ${formatDate(endsAt)}`,
    reference,
  ]);

export const unitFactsOf = (
  unit: Editable<'equipment'> & { qrCode?: string },
  site: Fact['value'],
): Fact[] => [
  { label: 'Status', value: unit.retired && retiredBadge, full: true },
  { label: 'Site', value: site, full: true },
  { label: 'Location', value: unit.location, full: true },
  { label: 'Manufacturer', value: unit.manufacturer },
  { label: 'Model', value: unit.model },
  { label: 'Serial number', value: unit.serial },
  { label: 'Tag', value: unit.tag },
  { label: 'Installed', value: unit.installedAt && formatDate(unit.installedAt) },
  { label: 'Label code', value: unit.qrCode && printedCodeOf(unit.qrCode) },
];
