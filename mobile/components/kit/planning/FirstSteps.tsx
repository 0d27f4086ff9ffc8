import type { ReactElement } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import type { RecordType } from '@emw/core/records/registry';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CircleCheckIcon, CircleIcon } from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';
import { useRecords } from '@/lib/api/records';
import { useRole } from '@/stores/session';

const ONE = { limit: 1 };

interface Step {
  type: RecordType;
  action: string;
  text: string;
  /** Undefined until it is known. */
  made: unknown[] | undefined;
  under?: Record<string, string>;
}

function useSteps(): Step[] {
  const customers = useRecords('customer', ONE).data;
  const sites = useRecords('site', ONE).data;
  const units = useRecords('equipment', ONE).data;
  const requests = useRecords('request', ONE).data;
  const [customer, site, unit, request] = [customers?.[0], sites?.[0], units?.[0], requests?.[0]];
  return [
    { type: 'customer', action: 'Add customer', text: 'Add a customer', made: customers },
    {
      type: 'site',
      action: 'Add site',
      text: 'Add the site where they have equipment',
      made: sites,
      under: customer && { customerId: customer.id },
    },
    {
      type: 'equipment',
      action: 'Add unit',
      text: 'Add a unit at that site',
      made: units,
      under: site && { siteId: site.id },
    },
    {
      type: 'request',
      action: 'New request',
      text: 'Open a request for the work',
      made: requests,
      under: unit && { siteId: unit.siteId, unitId: unit.id },
    },
    {
      type: 'visit',
      action: 'Plan visit',
      text: 'Plan a visit',
      made: [],
      under: request && { requestId: request.id },
    },
  ];
}

function Checklist(): ReactElement | null {
  const steps = useSteps();
  // A request needs no unit, so the next step is the one after the last that was taken.
  const next = steps[steps.findLastIndex(({ made }) => made?.length) + 1];
  if (!next || steps.some(({ made }) => !made)) return null;
  return (
    <Card accent gap="md">
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          Plan your first job
        </Text>
        <Text color="muted">Five short steps, and it appears in its technician’s day.</Text>
      </Stack>
      <Stack gap="sm" role="list">
        {steps.map((step) => {
          const done = Boolean(step.made?.length);
          const Icon = done ? CircleCheckIcon : CircleIcon;
          return (
            <Row
              key={step.type}
              role="listitem"
              aria-label={`${step.text}: ${done ? 'done' : 'to do'}`}
            >
              <Icon color={done ? colors.forest : colors.inputBorder} size={sizes.icon} />
              <Text
                variant={step === next ? 'strong' : 'body'}
                color={step === next ? 'ink' : 'muted'}
              >
                {step.text}
              </Text>
            </Row>
          );
        })}
      </Stack>
      <Row wrap>
        <AddButton type={next.type} under={next.under} label={next.action} />
        {next.type === 'customer' && (
          <Button label="Import a spreadsheet" variant="secondary" href="/import" />
        )}
      </Row>
    </Card>
  );
}

/** Leads the office of a new workspace to its first visit. It shows nothing to anyone else, or after that. */
export function FirstSteps(): ReactElement | null {
  const isOffice = canCreate(useRole(), 'customer');
  const visits = useRecords('visit', isOffice ? ONE : null);
  return isOffice && visits.data?.length === 0 ? <Checklist /> : null;
}
