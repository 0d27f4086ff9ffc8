import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { ImageIcon } from '@/constants/icons';
import { formatCount } from '@/lib/format';
import { choosePhotos } from '@/lib/platform/choosePhotos';
import type { PhotoIntake } from './usePhotoIntake';

const NO_PICKER = 'Your photos could not be opened. Try again, or take a photo instead.';

interface ChooseProps {
  intake: PhotoIntake;
  variant: ButtonVariant;
  onAllKept: () => void;
}

export function ChoosePhotosButton({ intake, variant, onAllKept }: ChooseProps): ReactElement {
  return (
    <Button
      label="Choose photos"
      icon={ImageIcon}
      size="large"
      variant={variant}
      busy={intake.busy}
      onPress={() => void intake.add(choosePhotos, NO_PICKER).then((all) => all && onAllKept())}
    />
  );
}

export function IntakeProblems({ intake }: { intake: PhotoIntake }): ReactElement | null {
  const { problems, kept } = intake;
  if (problems.length === 0) return null;
  const added = kept > 0 ? `${formatCount(kept, 'photo')} added, ` : '';
  return (
    <Banner
      tone="danger"
      title={`${added}${problems.length} not added`}
      message={problems.join('\n')}
    />
  );
}
