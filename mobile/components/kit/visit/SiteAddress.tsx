import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Layout';
import { toast } from '@/components/ui/toast';
import { CopyIcon, MapPinIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { mapsUrlOf } from '@/lib/platform/maps';
import { copyText } from '@/lib/platform/share';

export function SiteAddress({ address }: { address: string }): ReactElement {
  const mapsUrl = mapsUrlOf(address);
  const openMaps = (url: string): void =>
    void Linking.openURL(url).catch(() => toast.error('This device has no maps app'));
  async function copy(): Promise<void> {
    if (await attempt('It was not copied', () => copyText(address)))
      toast.success('Address copied');
  }
  return (
    <>
      <IconLine icon={MapPinIcon}>{address}</IconLine>
      <Row wrap>
        {mapsUrl && (
          <Button label="Maps" icon={MapPinIcon} variant="soft" onPress={() => openMaps(mapsUrl)} />
        )}
        <Button label="Copy address" icon={CopyIcon} variant="soft" onPress={() => void copy()} />
      </Row>
    </>
  );
}
