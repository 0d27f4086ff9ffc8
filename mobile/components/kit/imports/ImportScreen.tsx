import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { joined } from '@emw/core/utils/text';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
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
import { FileChoices } from './FileChoices';
import { faultsIn, ImportPreview } from './ImportPreview';
import { summaryOf } from './importWords';
import { ImportProgress, isUnfinished, usePastImports } from './ImportProgress';
import { ImportLabels, PastImports } from './PastImports';
import { useImport } from './useImport';

const EXPORT = {
  url: '/exports/equipment.csv',
  params: {},
  name: 'equipment.csv',
  mime: 'text/csv',
};

function whyNotImport(preview: ImportResult, { encoding }: ImportChoices): string | null {
  const { readings, problemCount, changeCount } = preview;
  if (readings.length > 0 && !encoding) return 'Choose the right spelling first';
  if (faultsIn(preview).length > 0) return 'Fix the problems first';
  if (problemCount > 0) return `Answer ${formatCount(problemCount, 'question')} first`;
  return changeCount === 0 ? 'There is nothing to add or change' : null;
}

function Outcome({ outcome }: { outcome: ImportResult }): ReactElement {
  return (
    <Banner
      tone="success"
      title="The file is imported"
      message={summaryOf(outcome)}
      action={
        <>
          <ImportLabels id={outcome.importId ?? ''} created={outcome.created} />
          {outcome.newPlans > 0 && (
            <Button label="Open the planner" variant="secondary" href="/planner" />
          )}
          <Button label="See customers" variant="secondary" href="/customers" />
        </>
      }
    />
  );
}

export function ImportScreen(): ReactElement {
  const { draft, preview, outcome, refusal, error, checking, importing, ...act } = useImport();
  const offline = useOnline() ? null : 'Needs a connection';
  const exporting = useMutation({
    mutationFn: () => downloadAndShare(EXPORT),
    onError: (failure) => toast.error(problemOf(failure).message),
  });
  const past = usePastImports(importing);
  const shown = draft && preview;
  const choice = shown && { preview, chosen: draft, disabled: importing, onChoose: act.choose };
  const units = shown ? shown.created + shown.updated : 0;

  return (
    <Screen
      eyebrow="Register"
      title="Import and export"
      footer={
        shown &&
        (importing ? (
          <ImportProgress run={past.data?.find(isUnfinished)} />
        ) : (
          <WriteButton
            label={units > 0 ? `Import ${formatCount(units, 'unit')}` : 'Import'}
            size="large"
            busy={checking}
            disabled={error !== null}
            disabledReason={offline ?? whyNotImport(shown, draft)}
            onPress={act.run}
          />
        ))
      }
    >
      {outcome && <Outcome outcome={outcome} />}
      <Section title={draft?.asset.name ?? 'Import a file'}>
        <Card gap="md">
          <Text>
            {shown
              ? joined([summaryOf(shown), !importing && 'Nothing is saved until you import.'], '. ')
              : 'Choose an Excel workbook (.xlsx) or a CSV file with a row for each unit. It can bring customers, sites, contacts, warranties, contracts and maintenance plans. You see what would change before anything is saved, and can undo it afterwards.'}
          </Text>
          <Row wrap>
            <WriteButton
              label={draft ? 'Choose another file' : 'Choose a file'}
              icon={UploadIcon}
              variant={draft ? 'secondary' : undefined}
              disabled={importing}
              disabledReason={offline}
              onPress={() => void act.chooseFile()}
            />
            {draft && !importing && (
              <>
                <Button
                  label="Check again"
                  variant="secondary"
                  busy={checking}
                  onPress={act.checkAgain}
                />
                <Button label="Cancel" variant="ghost" onPress={act.cancel} />
              </>
            )}
          </Row>
        </Card>
      </Section>
      {error && (
        <Banner
          tone="danger"
          title="The import did not finish"
          message={problemOf(error).message}
        />
      )}
      {checking && !shown && <LoadingState label="Reading the file…" />}
      {refusal && <Banner tone="danger" title="Nothing was imported" message={refusal} />}
      {choice && <FileChoices key={draft.asset.uri} {...choice} />}
      {choice && (
        <TwoPane
          main={<ImportPreview {...choice} />}
          side={
            <ColumnChoices
              columns={shown.columns}
              mapping={shown.mapping}
              disabled={checking || importing}
              onChange={(mapping) =>
                act.choose({ mapping, customer: mapping.customer ? undefined : draft.customer })
              }
            />
          }
        />
      )}
      {(!shown || error) && (
        <PastImports list={past} justImportedId={outcome?.importId} onUndone={act.forgetOutcome} />
      )}
      {!shown && (
        <Section title="Export the register">
          <Card gap="md">
            <Text>
              Every site and unit in one CSV file, with contacts, cover and plans. Edit it in a
              spreadsheet and import it again to change many at once.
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
