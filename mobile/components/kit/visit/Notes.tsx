import { useState, type ReactElement } from 'react';
import { RECORDS } from '@emw/core/records/registry';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { Button, IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { HistoryIcon, TrashIcon } from '@/constants/icons';
import { newId } from '@/lib/platform/ids';
import { useDevice } from '@/stores/device';
import { FieldMarks, historyPath } from './FieldMarks';
import { TypedInput } from './TypedInput';
import { useTypedField, type TypedField } from './useTypedField';
import { useVisitForm } from './visitForm';
import { belongsTo, equipmentIdOf, useUnitName, WorkSection } from './WorkSection';

type NoteType = 'finding' | 'workItem';

const WORDS = {
  finding: { title: 'Findings', add: 'Add finding', prompt: 'What did you find?' },
  workItem: { title: 'Work done', add: 'Add work done', prompt: 'What did you do?' },
};

/** The first keystroke creates the record, so a note that was only opened leaves nothing behind. */
function useNote(type: NoteType, id: string, unit?: VisitUnit, opening = ''): TypedField {
  const { downloaded } = useVisitForm();
  return useTypedField(
    { recordType: type, recordId: id, field: 'text' },
    {
      textOf: (value) => value ?? opening,
      parse: (value) => ({ value }),
      createWith: { visitId: downloaded.id, equipmentId: equipmentIdOf(unit) },
    },
  );
}

interface NoteEditorProps {
  type: NoteType;
  id: string;
  number: number;
  unit?: VisitUnit;
  onOpen: () => void;
  onRemoved: () => void;
}

function NoteEditor({ type, id, number, unit, onOpen, onRemoved }: NoteEditorProps): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const note = useNote(type, id, unit);
  const address = { recordType: type, recordId: id, field: 'text' };
  const unitName = useUnitName(useDevice(({ view }) => view.get(type, id)?.values.equipmentId));
  const label = `${RECORDS[type].label} ${number}`;

  async function remove(): Promise<void> {
    const question = { title: `Remove ${label.toLowerCase()}?`, message: note.text.slice(0, 300) };
    const isBlank = note.text.trim() === '';
    if (isBlank || (await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))) {
      if (note.value !== null) note.choose(null);
      onRemoved();
    }
  }

  return (
    <Stack gap="xs">
      <Row gap="none">
        <Stack grow>
          <Text variant="label">{unitName && !unit ? `${label} · ${unitName}` : label}</Text>
        </Stack>
        {note.value !== null && (
          <IconButton
            icon={HistoryIcon}
            label={`History of ${label.toLowerCase()}`}
            variant="ghost"
            href={historyPath(downloaded.id, address)}
          />
        )}
        {!locked && (
          <IconButton
            icon={TrashIcon}
            label={`Remove ${label.toLowerCase()}`}
            variant="ghost"
            onPress={() => void remove()}
          />
        )}
      </Row>
      <TypedInput
        typed={note}
        label={label}
        hideLabel
        multiline
        placeholder={WORDS[type].prompt}
        autoFocus={note.value === null}
        onFocus={onOpen}
      />
      <FieldMarks recordType={type} recordId={id} />
    </Stack>
  );
}

/** One unit's findings or work done, or without a unit the whole visit's. */
export function NotesSection({ type, unit }: { type: NoteType; unit?: VisitUnit }): ReactElement {
  const { downloaded } = useVisitForm();
  // The note being written stays in the list, even if someone else removes it meanwhile.
  const [openId, setOpenId] = useState<string | null>(null);
  const stored = useDevice(({ view }) =>
    view
      .where(type, 'visitId', downloaded.id)
      .filter(
        ({ id, values }) => belongsTo(unit, values) && (values.text !== null || id === openId),
      )
      .map(({ id }) => id),
  );
  const ids = openId && !stored.includes(openId) ? [...stored, openId] : stored;
  const { title, add } = WORDS[type];
  return (
    <WorkSection title={title} count={ids.length} addLabel={add} onAdd={() => setOpenId(newId())}>
      {ids.map((id, index) => (
        <NoteEditor
          key={id}
          {...{ type, id, unit }}
          number={index + 1}
          onOpen={() => setOpenId(id)}
          onRemoved={() => setOpenId(null)}
        />
      ))}
    </WorkSection>
  );
}

interface FindingSheetProps {
  unit: VisitUnit;
  /** The failed check, which opens the finding's text. */
  about: string;
  onClose: () => void;
}

export function FindingSheet({ unit, about, onClose }: FindingSheetProps): ReactElement {
  const [id] = useState(newId);
  const opening = `${about}: `;
  const note = useNote('finding', id, unit, opening);
  const atEnd = { start: opening.length, end: opening.length };
  return (
    <Sheet
      visible
      title="Add finding"
      subtitle={unit.name}
      onClose={onClose}
      footer={<Button label="Done" size="large" onPress={onClose} />}
    >
      <TypedInput
        typed={note}
        label={WORDS.finding.prompt}
        hint="It is saved as you type."
        multiline
        autoFocus
        selection={note.text === opening ? atEnd : undefined}
      />
    </Sheet>
  );
}
