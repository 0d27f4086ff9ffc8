import type { ComponentProps, ReactElement } from 'react';
import { RequestButton } from '@/components/kit/remote/RequestButton';
import { DownloadIcon } from '@/constants/icons';

type ExportButtonProps = Omit<ComponentProps<typeof RequestButton>, 'failure'> & {
  failure?: string;
};

/** A step of an export. */
export function ExportButton({
  failure = 'The export could not be made',
  ...button
}: ExportButtonProps): ReactElement {
  return <RequestButton icon={DownloadIcon} failure={failure} {...button} />;
}
