import { Fragment, type ReactElement } from 'react';
import { formatMoney, lineTotalOf } from '@emw/core/utils/money';
import { Card } from '@/components/ui/Card';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { proposalTotalOf, type Proposal } from './proposalListing';

export function TotalRow({ total }: { total: string }): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Text variant="heading">Total</Text>
      <Text variant="heading">{total}</Text>
    </Row>
  );
}

export function ProposalLines({ proposal }: { proposal: Proposal }): ReactElement {
  const { lines, currency } = proposal;
  return (
    <Section title="Lines" count={lines.length}>
      <Card gap="md">
        {lines.map((line, index) => (
          <Fragment key={index}>
            <Row gap="md" align="flex-start">
              <Stack gap="none" grow>
                <Text>{line.text}</Text>
                <Text variant="small" color="muted">
                  {line.qty} × {formatMoney(line.unitPrice, currency)}
                </Text>
              </Stack>
              <Text>{formatMoney(lineTotalOf(line, currency), currency)}</Text>
            </Row>
            <Divider />
          </Fragment>
        ))}
        <TotalRow total={proposalTotalOf(proposal)} />
      </Card>
    </Section>
  );
}
