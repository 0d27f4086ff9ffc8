import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconType } from '@/constants/icons';

type Detail = string | null | undefined | false;

interface RecordSummaryProps {
  icon: IconType;
  title: string;
  lines?: Detail[];
  badges?: ReactNode;
}

/** The content of a record's card. */
export function RecordSummary({
  icon,
  title,
  lines = [],
  badges,
}: RecordSummaryProps): ReactElement {
  const shown = lines.filter(Boolean);
  return (
    <Row gap="md" align={shown.length > 0 ? 'flex-start' : 'center'}>
      <IconTile icon={icon} />
      <Stack gap="sm" grow>
        <Stack gap="none">
          <Text variant="strong">{title}</Text>
          {shown.map((line, index) => (
            <Text key={index} variant="small" color="muted">
              {line}
            </Text>
          ))}
        </Stack>
        {badges ? <Row wrap>{badges}</Row> : null}
      </Stack>
    </Row>
  );
}
