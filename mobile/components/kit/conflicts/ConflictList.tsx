import { useState, type ReactElement } from 'react';
import type { OpenConflict } from '@emw/core/sync/device/types';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { GitMergeIcon } from '@/constants/icons';
import { useDevice } from '@/stores/device';
import { conflictPlace, conflictValueText, memberNameOf } from './conflictWords';

const PAGE = 25;

function ConflictRow({ conflict }: { conflict: OpenConflict }): ReactElement {
  const { id, subject, localBy, localValue, serverBy, serverValue } = conflict;
  const lines = useDevice((engine) => [
    `${memberNameOf(engine, localBy)}: ${conflictValueText(conflict, localValue)}`,
    `${memberNameOf(engine, serverBy)}: ${conflictValueText(conflict, serverValue)}`,
  ]);
  return (
    <ListRow
      href={`/conflicts/${id}`}
      icon={GitMergeIcon}
      tone="warning"
      title={subject.label}
      subtitle={conflictPlace(conflict)}
    >
      {lines.map((line, index) => (
        <Text key={index} variant="small" numberOfLines={1}>
          {line}
        </Text>
      ))}
    </ListRow>
  );
}

export function ConflictList({ conflicts }: { conflicts: readonly OpenConflict[] }): ReactElement {
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      <ListGroup>
        {conflicts.slice(0, shown).map((conflict) => (
          <ConflictRow key={conflict.id} conflict={conflict} />
        ))}
      </ListGroup>
      {conflicts.length > shown && (
        <Button label="Show more" variant="secondary" onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
