import { useRef, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { CameraIcon, CheckIcon, FlashlightIcon } from '@/constants/icons';
import { colors, radius, space } from '@/constants/theme';
import { formatCount } from '@/lib/format';
import { Viewfinder } from '@/lib/platform/Viewfinder';
import type { CameraProblem, Shutter } from '@/lib/platform/viewfinderTypes';
import { DarkStage } from './DarkStage';
import { ChoosePhotosButton, IntakeProblems } from './PhotoIntakeParts';
import { usePhotoIntake, type KeepPhoto } from './usePhotoIntake';

const IN_BROWSER = Platform.OS === 'web';
const SETTINGS = IN_BROWSER ? "the browser's settings for this site" : 'Settings';
const NO_PICTURE = 'The camera gave no picture. Try again.';
const PROBLEMS: Record<CameraProblem, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is turned off',
    message: `Allow the camera in ${SETTINGS}, or choose a photo that is already on this device.`,
  },
  unavailable: {
    title: 'No camera is available',
    message: 'It is missing or in use, or this connection is not secure. Choose a photo instead.',
  },
};

/** Stays open for several shots, each stored as it is taken. */
export function PhotoCamera({
  keep,
  onClose,
}: {
  keep: KeepPhoto;
  onClose: () => void;
}): ReactElement {
  const intake = usePhotoIntake(keep);
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean } | null>(null);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [torch, setTorch] = useState(false);
  const canShoot = camera !== null && !intake.busy;
  const shoot = (): void =>
    void intake.add(async () => [await shutter.current!.take()], NO_PICTURE);

  return (
    <DarkStage
      title={intake.kept > 0 ? `${formatCount(intake.kept, 'photo')} added` : 'Camera'}
      onClose={onClose}
      tools={
        camera?.hasTorch && (
          <IconButton
            icon={FlashlightIcon}
            label={torch ? 'Turn the light off' : 'Turn the light on'}
            variant={torch ? 'soft' : 'onDark'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      controls={
        <>
          <IntakeProblems intake={intake} />
          {!problem && (
            <Row justify="center">
              <Tappable
                aria-label="Take photo"
                disabled={!canShoot}
                onPress={shoot}
                style={[styles.shutter, !canShoot && styles.waiting]}
              >
                <CameraIcon color={colors.forest} size={32} />
              </Tappable>
            </Row>
          )}
          {intake.kept > 0 ? (
            <Button label="Done" icon={CheckIcon} size="large" variant="soft" onPress={onClose} />
          ) : (
            <ChoosePhotosButton
              intake={intake}
              variant={problem ? 'soft' : 'onDark'}
              onAllKept={onClose}
            />
          )}
        </>
      }
    >
      {problem ? (
        <Stack style={styles.problem}>
          <Banner tone="warning" {...PROBLEMS[problem]} />
          {problem === 'denied' && !IN_BROWSER && (
            <Button
              label="Open Settings"
              variant="onDark"
              onPress={() => void Linking.openSettings()}
            />
          )}
          <Button label="Try again" variant="onDark" onPress={() => setProblem(null)} />
        </Stack>
      ) : (
        <Viewfinder ref={shutter} torch={torch} onReady={setCamera} onProblem={setProblem} />
      )}
    </DarkStage>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 84,
    height: 84,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: colors.lime,
    backgroundColor: colors.surface,
  },
  waiting: { opacity: 0.5 },
  problem: { padding: space.md, alignSelf: 'center', maxWidth: 520 },
});
