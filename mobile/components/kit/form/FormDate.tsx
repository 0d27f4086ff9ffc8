import type { ReactElement } from 'react';
import type * as z from 'zod';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { deviceZone, workspaceZone } from '@/lib/format';
import { CalendarInput } from '@/lib/platform/CalendarInput';
import { instantOf, wallClockOf } from '@/lib/wallClock';
import { useField, type FieldProps } from './useField';

/** A `YYYY-MM-DD` date. */
export function FormDate<Schema extends z.ZodObject>(props: FieldProps<Schema>): ReactElement {
  const { value, onChange, frame } = useField(props);
  return (
    <FieldFrame {...frame}>
      <CalendarInput
        mode="date"
        field={frame}
        value={String(value ?? '')}
        onChange={onChange}
        disabled={props.disabled}
      />
    </FieldFrame>
  );
}

/** An instant, shown and chosen on the workspace's clock. */
export function FormDateTime<Schema extends z.ZodObject>(
  props: FieldProps<Schema> & {
    /** Runs after the person has changed the value. */
    onChanged?: (value: string, previous: string) => void;
  },
): ReactElement {
  const { value, onChange, frame } = useField(props);
  const current = String(value ?? '');
  const zone = workspaceZone();
  const zoneNote = zone === deviceZone() ? undefined : `${zone.replaceAll('_', ' ')} time`;

  function change(wallClock: string): void {
    const instant = instantOf(wallClock, zone);
    onChange(instant);
    props.onChanged?.(instant, current);
  }

  return (
    <FieldFrame {...frame} hint={frame.hint ?? zoneNote}>
      <CalendarInput
        mode="datetime"
        field={frame}
        value={wallClockOf(current, zone)}
        onChange={change}
        disabled={props.disabled}
      />
    </FieldFrame>
  );
}
