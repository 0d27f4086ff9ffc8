import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { DateOrder, ImportResult } from '@emw/core/records/registerFile';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChoice, type ChoiceOption } from '@/components/ui/Choice';
import { Row, TwoPane } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { DownloadIcon, UploadIcon } from '@/constants/icons';
import { problemOf } from '@/lib/api/problem';
import { formatCount } from '@/lib/format';
import { downloadAndShare } from '@/lib/platform/download';
import { useOnline } from '@/stores/connection';
import { ColumnChoices } from './ColumnChoices';
import { ImportPreview, summaryOf } from './ImportPreview';
import { useImport } from './useImport';

const EXPORT = {
  url: '/exports/equipment.csv',
  params: {},
  name: 'equipment.csv',
  mime: 'text/csv',
};

const DATE_ORDERS: ChoiceOption<DateOrder>[] = [
  { value: 'day-first', label: 'Day first (31/12/2024)' },
  { value: 'month-first', label: 'Month first (12/31/2024)' },
];

function whyNotImport({ problemCount, created, updated }: ImportResult): string | null {
  if (problemCount > 0) return `Fix ${formatCount(problemCount, 'problem')} first`;
  return created + updated === 0 ? 'The register already holds all of this' : null;
}

export function ImportScreen(): ReactElement {
  const { draft, preview, outcome, error, checking, importing, ...act } = useImport();
  const offline = useOnline() ? null : 'Needs a connection';
  const exporting = useMutation({
    mutationFn: () => downloadAndShare(EXPORT),
    onError: (failure) => toast.error(problemOf(failure).message),
  });
  const shown = draft && preview;

  return (
    <Screen
      eyebrow="Register"
      title="Import and export"
      footer={
        shown && (
          <WriteButton
            label={`Import ${formatCount(shown.created + shown.updated, 'unit')}`}
            size="large"
            busy={checking || importing}
            disabled={error !== null}
            disabledReason={offline ?? whyNotImport(shown)}
            onPress={act.run}
          />
        )
      }
    >
      {outcome && (
        <Banner
          tone="success"
          title="Imported"
          message={summaryOf(outcome)}
          action={<Button label="See customers" variant="secondary" href="/customers" />}
        />
      )}
      <Section title={draft?.asset.name ?? 'Import units'}>
        <Card gap="md">
          <Text>
            {shown
              ? `${summaryOf(shown)}. Nothing is saved until you import.`
              : 'Choose a CSV file with a row for each unit. Customer and Site are needed; Address, Name, Location, Tag, Manufacturer, Model, Serial, Installed and Warranty end are optional. You see what would change before anything is saved.'}
          </Text>
          <Row>
            <WriteButton
              label={draft ? 'Choose another file' : 'Choose a file'}
              icon={UploadIcon}
              variant={draft ? 'secondary' : undefined}
              disabled={importing}
              disabledReason={offline}
              onPress={() => void act.chooseFile()}
            />
          </Row>
        </Card>
      </Section>
      {error && (
        <Banner
          tone="danger"
          title="The import did not finish"
          message={problemOf(error).message}
          action={<Button label="Check again" variant="secondary" onPress={act.checkAgain} />}
        />
      )}
      {checking && !shown && <LoadingState label="Reading the file…" />}
      {shown && (shown.hasAmbiguousDates || draft.dateOrder) && (
        <Section title="Date order" hint="Some of the file’s dates can be read in two ways.">
          <ChipChoice
            label="Date order"
            options={DATE_ORDERS}
            value={draft.dateOrder}
            disabled={importing}
            onChange={(dateOrder) => act.choose({ dateOrder })}
          />
        </Section>
      )}
      {shown && (
        <TwoPane
          main={<ImportPreview preview={shown} />}
          side={
            <ColumnChoices
              columns={shown.columns}
              mapping={shown.mapping}
              disabled={checking || importing}
              onChange={(mapping) => act.choose({ mapping })}
            />
          }
        />
      )}
      {!shown && (
        <Section title="Export the register">
          <Card gap="md">
            <Text>
              Every unit in one CSV file. Edit it in a spreadsheet and import it again to change
              many units at once.
            </Text>
            <Row>
              <Button
                label="Export CSV"
                icon={DownloadIcon}
                variant="secondary"
                busy={exporting.isPending}
                disabledReason={offline}
                onPress={() => exporting.mutate()}
              />
            </Row>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
