import { useState, type ReactElement } from 'react';
import {
  COUNTED,
  PROPOSAL_EVENTS,
  type Counted,
  type Indicators,
  type ProposalTotals,
} from '@emw/core/business/indicators';
import { formatMoney } from '@emw/core/utils/money';
import { PeriodPicker, usePeriod } from '@/components/kit/exports/PeriodPicker';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Choice';
import { FigureCards } from '@/components/ui/FigureCards';
import { RecordList, type Column } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CalendarClockIcon, CircleCheckIcon, InboxIcon, WrenchIcon } from '@/constants/icons';
import { useRemote } from '@/lib/api/queries';
import { CountChart } from './CountChart';

const COUNTS = {
  requestsOpened: { label: 'Requests opened', icon: InboxIcon },
  requestsClosed: { label: 'Requests closed', icon: CircleCheckIcon },
  visitsCompleted: { label: 'Visits completed', icon: WrenchIcon },
};
const CHART_OPTIONS = COUNTED.map((value) => ({ value, label: COUNTS[value].label }));

const EVENT_NAMES = {
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};
const PROPOSAL_COLUMNS: Column<ProposalTotals>[] = [
  { title: 'Currency', cell: ({ currency }) => currency },
  ...PROPOSAL_EVENTS.map((event): Column<ProposalTotals> => ({
    title: EVENT_NAMES[event],
    align: 'right',
    cell: (row) => `${formatMoney(row[event].amount, row.currency)} (${row[event].count})`,
  })),
];

export function IndicatorsScreen(): ReactElement {
  const choice = usePeriod();
  const remote = useRemote<Indicators>(choice.period && '/indicators', { ...choice.period });
  const [counted, setCounted] = useState<Counted>('requestsOpened');
  const figures = (indicators: Indicators): ReactElement => (
    <>
      <FigureCards
        figures={[
          ...COUNTED.map((name) => ({ ...COUNTS[name], value: indicators[name] })),
          {
            label: 'Maintenance overdue today',
            value: indicators.maintenanceOverdue,
            icon: CalendarClockIcon,
            tone: indicators.maintenanceOverdue > 0 ? 'warning' : undefined,
          },
        ]}
      />
      <Section title={`${COUNTS[counted].label} by ${indicators.step}`}>
        <Card gap="md">
          <ChipChoice
            label="Chart"
            scroll
            options={CHART_OPTIONS}
            value={counted}
            onChange={setCounted}
          />
          <CountChart indicators={indicators} counted={counted} />
        </Card>
      </Section>
      <Section
        title="Proposals"
        hint="Total and number, by the day of sending or of the answer. Withdrawn ones do not count as sent."
      >
        <RecordList
          label="Proposals by currency"
          items={indicators.proposals}
          keyOf={({ currency }) => currency}
          columns={PROPOSAL_COLUMNS}
          empty={<Text color="muted">No proposal was sent or answered in this period.</Text>}
        />
      </Section>
    </>
  );
  return (
    <Screen eyebrow="Business" title="Indicators" onRefresh={remote.retry}>
      <PeriodPicker {...choice} />
      {choice.period && <RemoteView remote={remote}>{figures}</RemoteView>}
    </Screen>
  );
}
