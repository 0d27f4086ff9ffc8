import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { visitScope } from '@emw/core/sync/scopes';
import { ReportActions } from '@/components/kit/report/ReportActions';
import { useVisitLock } from '@/components/kit/report/useVisitLock';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScanLineIcon } from '@/constants/icons';
import { colors, maxWidths, sizes, space } from '@/constants/theme';
import { useWriteLock } from '@/stores/session';
import { StepBar } from './StepBar';
import { StepBody } from './StepBody';
import { StepCards } from './StepCards';
import { stepsOf, usePlace } from './steps';
import { useDownloadedVisit, VisitFormContext } from './visitForm';
import { VisitNotDownloaded } from './VisitNotDownloaded';

const PANES_FROM = 1040;

/** With the keypad up, the bottom bar would take the room of the item being typed. */
function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

/** Scanning is here because beside a long pill it would wrap the header, and move the form. */
function Actions({ downloaded }: { downloaded: DownloadedVisit }): ReactElement {
  return (
    <Row align="flex-start">
      {downloaded.units.length > 1 && (
        <IconButton
          icon={ScanLineIcon}
          label="Scan a unit"
          href={`/scan?visit=${downloaded.id}`}
          style={styles.scan}
        />
      )}
      <Stack grow>
        <ReportActions visitId={downloaded.id} />
      </Stack>
    </Row>
  );
}

function DownloadedVisitScreen({ downloaded }: { downloaded: DownloadedVisit }): ReactElement {
  const isReported = useVisitLock(downloaded.id);
  const locked = useWriteLock() !== null || isReported;
  const form = useMemo(
    () => ({ downloaded, scope: visitScope(downloaded.id), locked }),
    [downloaded, locked],
  );
  const steps = useMemo(() => stepsOf(downloaded), [downloaded]);
  const [place, open] = usePlace(downloaded);
  const current = steps.find(({ id }) => id === place.step) ?? steps[0]!;
  const hasPanes = useWindowDimensions().width >= PANES_FROM;
  const typing = useKeyboardShown();
  const { left, right } = useSafeAreaInsets();
  const column = [styles.column, { paddingLeft: space.md + left, paddingRight: space.md + right }];

  return (
    <VisitFormContext value={form}>
      <Screen
        title={downloaded.request.title}
        // On a phone a third line would come and go as the pill changes width, and move the form.
        subtitle={hasPanes ? downloaded.site.name : undefined}
        back="/"
        status={<SyncPill />}
        width="full"
        scroll={false}
        footer={typing ? null : <Actions downloaded={downloaded} />}
      >
        <View style={styles.panes}>
          {hasPanes && (
            <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
              <StepCards steps={steps} current={current} onOpen={open} />
            </ScrollView>
          )}
          <View style={styles.main}>
            <View style={styles.bar}>
              <View style={column}>
                <StepBar steps={steps} current={current} onOpen={open} />
              </View>
            </View>
            <StepBody
              key={`${current.id}/${place.opening}`}
              steps={steps}
              current={current}
              startAt={place.item}
              listsSteps={!hasPanes}
              columnStyle={column}
              onOpen={open}
            />
          </View>
        </View>
      </Screen>
    </VisitFormContext>
  );
}

export function VisitScreen({ visitId }: { visitId: string }): ReactElement {
  const downloaded = useDownloadedVisit(visitId);
  return downloaded ? (
    <DownloadedVisitScreen key={visitId} downloaded={downloaded} />
  ) : (
    <VisitNotDownloaded visitId={visitId} />
  );
}

const styles = StyleSheet.create({
  scan: { width: sizes.button, height: sizes.button },
  panes: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, width: 350, borderRightWidth: 1, borderColor: colors.divider },
  sideContent: { padding: space.md, paddingLeft: space.xl },
  main: { flex: 1, minWidth: 0 },
  bar: {
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  column: { width: '100%', maxWidth: maxWidths.form, alignSelf: 'center' },
});
