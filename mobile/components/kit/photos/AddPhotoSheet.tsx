import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { CameraIcon } from '@/constants/icons';
import { PhotoCamera } from './PhotoCamera';
import { ChoosePhotosButton, IntakeProblems } from './PhotoIntakeParts';
import { usePhotoIntake, type KeepPhoto } from './usePhotoIntake';

interface AddPhotoSheetProps {
  /** What the photos will belong to. */
  subtitle?: string;
  keep: KeepPhoto;
  onClose: () => void;
}

/** The two ways to add photos. It is open while it is mounted. */
export function AddPhotoSheet({ subtitle, keep, onClose }: AddPhotoSheetProps): ReactElement {
  const intake = usePhotoIntake(keep);
  const [shooting, setShooting] = useState(false);
  return (
    <Sheet visible title="Add photo" subtitle={subtitle} onClose={onClose}>
      <IntakeProblems intake={intake} />
      <Button
        label="Open camera"
        icon={CameraIcon}
        size="large"
        onPress={() => setShooting(true)}
      />
      <ChoosePhotosButton intake={intake} variant="secondary" onAllKept={onClose} />
      {shooting && <PhotoCamera keep={keep} onClose={onClose} />}
    </Sheet>
  );
}
