import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PrinterIcon } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { attempt } from '@/lib/attempt';
import { useSession } from '@/stores/session';
import { LabelButton } from './LabelButton';
import { printLabel } from './printLabel';
import type { Unit } from './useUnitRecords';

export function UnitLabel({
  unit,
  downloaded,
}: {
  unit: Unit;
  downloaded: boolean;
}): ReactElement | null {
  const firm = useSession(({ me }) => me?.workspace.name);
  const { id, qrCode, labels } = unit;
  if (!qrCode) return null;
  const label = {
    firm,
    customer: labels.customerId,
    site: labels.siteId,
    unit: { ...unit, qrCode },
  };
  return (
    <Section title="Label">
      <Card>
        <Row gap="md">
          <View aria-hidden>
            <QRCode value={qrCode} ecl="H" size={104} color={colors.ink} />
          </View>
          <Stack gap="sm" grow>
            <Text variant="small" color="muted">
              Scanning it opens this unit for your team.
            </Text>
            {downloaded ? (
              <Button
                label="Print QR label"
                icon={PrinterIcon}
                variant="secondary"
                onPress={() => void attempt('The label could not be made', () => printLabel(label))}
              />
            ) : (
              <LabelButton label="Print QR label" path={`/equipment/${id}/label.pdf`} />
            )}
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}
