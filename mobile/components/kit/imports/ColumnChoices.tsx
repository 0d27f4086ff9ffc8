import { useState, type ReactElement } from 'react';
import {
  REGISTER_COLUMNS,
  REGISTER_FIELDS,
  type ColumnMapping,
  type ImportResult,
  type RegisterField,
} from '@emw/core/records/registerFile';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';

const LEFT_OUT = 'Not imported';

interface ColumnChoicesProps extends Pick<ImportResult, 'columns' | 'mapping'> {
  disabled: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

/** Which of the file's columns fills each field. */
export function ColumnChoices({
  columns,
  mapping,
  disabled,
  onChange,
}: ColumnChoicesProps): ReactElement {
  const [opened, setOpened] = useState<RegisterField>();
  const [showsAll, setShowsAll] = useState(false);
  const fields = REGISTER_FIELDS.filter(
    (field) => showsAll || mapping[field] || field === 'customer' || field === 'site',
  );
  const unused = columns
    .map(({ header }) => header)
    .filter((header) => !Object.values(mapping).includes(header));

  function sourceOf(field: RegisterField): string {
    const column = columns.find(({ header }) => header === mapping[field]);
    if (!column) return LEFT_OUT;
    return column.sample ? `From “${column.header}”: ${column.sample}` : `From “${column.header}”`;
  }

  return (
    <Section
      title="Columns"
      hint={
        unused.length > 0
          ? `Not used: ${unused.join(', ')}. Choose a field to change its column.`
          : 'Choose a field to change its column.'
      }
    >
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={REGISTER_COLUMNS[field]}
            subtitle={sourceOf(field)}
            disabled={disabled}
            onPress={() => setOpened(field)}
          />
        ))}
      </ListGroup>
      {fields.length < REGISTER_FIELDS.length && (
        <Button label="Show all fields" variant="secondary" onPress={() => setShowsAll(true)} />
      )}
      {opened && (
        <Sheet
          visible
          title={`Column for ${REGISTER_COLUMNS[opened]}`}
          onClose={() => setOpened(undefined)}
        >
          <ListGroup>
            {[...columns, { header: null, sample: null }].map(({ header, sample }) => (
              <ListRow
                key={header ?? ''}
                title={header ?? LEFT_OUT}
                subtitle={sample}
                trailing={header === mapping[opened] && <Badge label="Chosen" tone="success" />}
                onPress={() => {
                  setOpened(undefined);
                  onChange({ ...mapping, [opened]: header });
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </Section>
  );
}
