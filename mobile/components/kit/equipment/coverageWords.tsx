import type { ReactElement } from 'react';
import type { Editable } from '@emw/core/records/registry';
import { joined } from '@emw/core/utils/text';
import { coverageStateOn } from '@emw/core/rules/coverage';
import { Badge } from '@/components/ui/Badge';
import { dayOf, formatDate } from '@/lib/format';

type Coverage = Editable<'coverage'>;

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
