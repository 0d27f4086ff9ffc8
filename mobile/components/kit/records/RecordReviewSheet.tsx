import { useState, type ReactElement } from 'react';
import type { Member } from '@emw/core/records/accounts';
import type { Conflict } from '@emw/core/records/stored';
import { isProse, valueText } from '@emw/core/sync/valueText';
import { joined } from '@emw/core/utils/text';
import { ConflictChoice, type ConflictPick } from '@/components/kit/conflicts/ConflictChoice';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useRemoteList } from '@/lib/api/queries';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { formatRelative } from '@/lib/format';
import type { RecordReview } from './useRecordForm';

const textOf = (conflict: Conflict, value: unknown): string =>
  valueText(conflict, value, {
    ...DEVICE_WORDING,
    nameOf: (_type, id) => conflict.subject.names?.[id] ?? null,
  });

function valueOf(conflict: Conflict, pick: ConflictPick | undefined): unknown {
  if (pick?.side === 'combined') return pick.text;
  return pick?.side === 'mine' ? conflict.localValue : conflict.serverValue;
}

interface RecordReviewSheetProps {
  review: RecordReview;
  blockedReason: string | null;
}

/** Asks, for each field that two people changed, which value to keep. Nothing is saved until then. */
export function RecordReviewSheet({
  review: { conflicts, decide, dismiss },
  blockedReason,
}: RecordReviewSheetProps): ReactElement {
  const [picks, setPicks] = useState<Record<string, ConflictPick>>({});
  const members = useRemoteList<Member>('/members').data;
  const undecided = conflicts.some(({ field }) => !picks[field]);

  const bylineOf = ({ serverBy, serverAt }: Conflict): string =>
    joined([
      members?.find(({ id }) => id === serverBy)?.name ?? 'A colleague',
      serverAt && formatRelative(serverAt),
    ]);

  const save = (): void =>
    decide(
      Object.fromEntries(
        conflicts.map((conflict) => [conflict.field, valueOf(conflict, picks[conflict.field])]),
      ),
    );

  return (
    <Sheet
      visible
      title="Changed while you were editing"
      subtitle="Choose what to keep. Your other changes are saved with it."
      onClose={dismiss}
      footer={
        <Button
          label="Save my choice"
          size="large"
          disabledReason={blockedReason ?? (undecided ? 'Choose a value for each field' : null)}
          onPress={save}
        />
      }
    >
      {conflicts.map((conflict) => (
        <Section key={conflict.field} title={conflict.subject.label} tone="warning">
          <ConflictChoice
            label={conflict.subject.label}
            before={textOf(conflict, conflict.baseValue)}
            mine={{ text: textOf(conflict, conflict.localValue), byline: 'Not saved yet' }}
            server={{ text: textOf(conflict, conflict.serverValue), byline: bylineOf(conflict) }}
            prose={isProse(conflict) && Boolean(conflict.localValue && conflict.serverValue)}
            pick={picks[conflict.field] ?? null}
            onPick={(pick) => setPicks({ ...picks, [conflict.field]: pick })}
          />
        </Section>
      ))}
    </Sheet>
  );
}
