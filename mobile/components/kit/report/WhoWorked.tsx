import type { ReactElement } from 'react';
import { ChipChoice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { useDevice } from '@/stores/device';

interface WhoWorkedProps {
  candidateIds: string[];
  value: string;
  onChange(memberId: string): void;
}

export function WhoWorked({ candidateIds, value, onChange }: WhoWorkedProps): ReactElement {
  const members = useDevice(({ view }) => view.all('member'));
  const options = members
    .filter(({ id }) => candidateIds.includes(id))
    .map(({ id, values }) => ({ value: id, label: values.name }));
  const title = 'Who did the work?';
  return (
    <Section title={title} hint="The report and invoicing name this person.">
      <ChipChoice label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
