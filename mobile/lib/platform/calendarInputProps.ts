import type { FieldFrameProps } from '@/components/ui/FieldFrame';

export interface CalendarInputProps {
  mode: 'date' | 'datetime';
  field: Pick<FieldFrameProps, 'label' | 'error' | 'optional'>;
  /** `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, in no zone; empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}
