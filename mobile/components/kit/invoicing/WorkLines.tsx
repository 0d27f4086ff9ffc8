import type { ReactElement } from 'react';
import {
  descriptionOf,
  measureOf,
  particularsOf,
  type FlaggedLine,
  type WorkTotals,
} from '@emw/core/business/invoicing';
import { joined } from '@emw/core/utils/text';
import { formatMoney } from '@emw/core/utils/money';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { InPortions } from '@/components/ui/InPortions';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Checkbox } from '@/components/ui/Toggle';
import { TriangleAlertIcon } from '@/constants/icons';
import { tones } from '@/constants/theme';
import { formatDate } from '@/lib/format';

interface Choosing {
  isChosen: (line: FlaggedLine) => boolean;
  onChoose: (line: FlaggedLine, wanted: boolean) => void;
}

export const proposalSumsOf = ({ proposals }: WorkTotals): string =>
  joined(proposals.map(({ amount, currency }) => formatMoney(amount, currency)));

export function TotalsCard({ totals }: { totals: WorkTotals }): ReactElement {
  return (
    <Card accent role="group" aria-label="Totals">
      <Facts
        items={[
          { label: 'Visits', value: String(totals.visits) },
          { label: 'Hours worked', value: totals.hours },
          { label: 'Parts', value: String(totals.parts) },
          { label: 'Accepted proposals', value: proposalSumsOf(totals) || 'None' },
        ]}
      />
    </Card>
  );
}

function LineOfWork({ line, choosing }: { line: FlaggedLine; choosing?: Choosing }): ReactElement {
  const day = line.day ? formatDate(line.day) : undefined;
  return (
    <Stack gap="xs">
      <Divider />
      <Row gap="md">
        <Stack grow gap="none">
          {choosing ? (
            <Checkbox
              label={descriptionOf(line)}
              hint={day}
              value={choosing.isChosen(line)}
              onChange={(wanted) => choosing.onChoose(line, wanted)}
            />
          ) : (
            <>
              <Text variant="label">{descriptionOf(line)}</Text>
              {day && (
                <Text variant="small" color="muted">
                  {day}
                </Text>
              )}
            </>
          )}
        </Stack>
        <Text variant="label">{measureOf(line)}</Text>
      </Row>
      {particularsOf(line).map((text, position) => (
        <Text key={position} variant="small" color="muted">
          {text}
        </Text>
      ))}
      {line.flags.map(({ message }) => (
        <Row key={message}>
          <TriangleAlertIcon color={tones.warning.ink} size={16} />
          <Stack grow>
            <Text variant="small" tone="warning">
              {message}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

/** A card for each request. With `choosing`, each line has a tick box. */
export function WorkLines({
  lines,
  choosing,
}: {
  lines: FlaggedLine[];
  choosing?: Choosing;
}): ReactElement {
  const groups: { request: FlaggedLine['request']; own: FlaggedLine[] }[] = [];
  for (const line of lines) {
    if (groups.at(-1)?.request.id !== line.request.id)
      groups.push({ request: line.request, own: [] });
    groups.at(-1)?.own.push(line);
  }
  return (
    <InPortions items={groups}>
      {({ request, own }) => (
        <Card key={request.id} role="group" aria-label={`${request.reference} ${request.title}`}>
          <Stack gap="none">
            <Text variant="strong">{joined([request.customer, request.site])}</Text>
            <Text variant="small" color="muted">
              {joined([request.reference, request.title])}
            </Text>
          </Stack>
          {own.map((line) => (
            <LineOfWork key={line.id} line={line} choosing={choosing} />
          ))}
        </Card>
      )}
    </InPortions>
  );
}
