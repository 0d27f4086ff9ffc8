import type { ReactElement } from 'react';
import { PhotoGallery } from '@/components/kit/photos/PhotoGallery';
import { Section } from '@/components/ui/Section';
import { useRecords } from '@/lib/api/records';

/** The photos that came with a request, such as those of a customer's incident report. */
export function RequestPhotos({ requestId }: { requestId: string }): ReactElement | null {
  const { data = [] } = useRecords('photo', {
    ownerType: 'request',
    ownerId: requestId,
    limit: 500,
  });
  const photos = data.flatMap(({ id, fileKey, caption }) =>
    fileKey ? [{ id, fileKey, caption }] : [],
  );
  if (photos.length === 0) return null;
  return (
    <Section title="Photos" count={photos.length}>
      <PhotoGallery photos={photos} />
    </Section>
  );
}
