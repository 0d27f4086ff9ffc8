import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { Button } from '@/components/ui/Button';
import { ArrowRightIcon } from '@/constants/icons';
import { space } from '@/constants/theme';
import { Instructions } from './Instructions';
import { JobStep } from './JobStep';
import { NotesSection } from './Notes';
import { PartsSection } from './Parts';
import { JOB_STEP, type Step } from './steps';
import { UnitStep } from './UnitStep';
import { UsedPartsSection } from './UsedParts';
import { VisitNotices } from './VisitNotices';
import { PhotosSection } from './VisitPhotos';
import { WorkTimes } from './WorkTimes';

function RecordedWork({ unit }: { unit?: VisitUnit }): ReactElement {
  return (
    <>
      <NotesSection type="finding" unit={unit} />
      <NotesSection type="workItem" unit={unit} />
      <UsedPartsSection unit={unit} />
      <PhotosSection unit={unit} />
      <PartsSection unit={unit} />
    </>
  );
}

interface StepBodyProps {
  steps: Step[];
  current: Step;
  startAt: number;
  listsSteps: boolean;
  columnStyle: StyleProp<ViewStyle>;
  onOpen: (stepId: string) => void;
}

export function StepBody(props: StepBodyProps): ReactElement {
  const { steps, current, startAt, listsSteps, columnStyle, onOpen } = props;
  const next = steps[steps.indexOf(current) + 1];

  if (current.unit && next) {
    return (
      <UnitStep unit={current.unit} startAt={startAt} columnStyle={columnStyle}>
        <RecordedWork unit={current.unit} />
        <Button
          label={`Go on to ${next.title}`}
          icon={ArrowRightIcon}
          size="large"
          onPress={() => onOpen(next.id)}
          style={styles.onward}
        />
      </UnitStep>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, styles.page]}
    >
      <VisitNotices />
      <Instructions always={current.id === JOB_STEP} />
      {current.id === JOB_STEP ? (
        <JobStep steps={listsSteps ? steps.slice(1) : []} onOpen={onOpen} />
      ) : (
        <>
          <RecordedWork />
          <WorkTimes />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  onward: { marginVertical: space.md },
});
