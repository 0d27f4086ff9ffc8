import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { LabelButton } from './LabelButton';

export function UnitLabel({ id, qrCode }: { id: string; qrCode: string }): ReactElement {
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
            <LabelButton label="Print QR label" path={`/equipment/${id}/label.pdf`} />
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}
