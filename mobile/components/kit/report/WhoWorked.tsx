import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlusIcon } from '@/constants/icons';
import { useDevice } from '@/stores/device';

export const NOBODY_WORKED = 'Choose who did the work.';

interface WhoWorkedProps {
  /** Offered at once. The rest of the team is one tap further. */
  likelyIds: string[];
  value: string[];
  onChange(memberIds: string[]): void;
}

export function WhoWorked({ likelyIds, value, onChange }: WhoWorkedProps): ReactElement | null {
  const members = useDevice(({ view }) => view.all('member'));
  const [showsAll, setShowsAll] = useState(false);
  if (members.length === 1) return null;
  const likely = members.filter(({ id }) => likelyIds.includes(id));
  const others = members.filter((member) => !likely.includes(member) && !member.values.removed);
  const title = 'Who did the work?';
  return (
    <Section title={title} hint="The report and invoicing name each of them.">
      <Row wrap role="group" aria-label={title}>
        {[...likely, ...(showsAll ? others : [])].map(({ id, values }) => (
          <Chip
            key={id}
            label={values.name}
            selected={value.includes(id)}
            onPress={() =>
              onChange(value.includes(id) ? value.filter((each) => each !== id) : [...value, id])
            }
          />
        ))}
        {!showsAll && others.length > 0 && (
          <Chip label="Someone else" icon={PlusIcon} onPress={() => setShowsAll(true)} />
        )}
      </Row>
      {value.length === 0 && (
        <Text role="alert" variant="small" color="danger">
          {NOBODY_WORKED}
        </Text>
      )}
    </Section>
  );
}
