import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { PickerBox } from '@/components/kit/form/PickerBox';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { CalendarIcon, XIcon } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { DEVICE_LOCALE, inWorkspaceZone } from '@/lib/format';
import type { CalendarInputProps } from './calendarInputProps';

// The value has no zone. Running the picker in UTC keeps the phone's own zone from shifting it.
const ZONE = 'UTC';

const MODES = {
  date: { length: 'YYYY-MM-DD'.length, format: DateTime.DATE_MED },
  datetime: { length: 'YYYY-MM-DDTHH:mm'.length, format: DateTime.DATETIME_MED },
};

export function CalendarInput({
  mode,
  field,
  value,
  onChange,
  disabled,
}: CalendarInputProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const chosen = DateTime.fromISO(value, { zone: ZONE, locale: DEVICE_LOCALE });
  const thisHour = inWorkspaceZone().startOf('hour').setZone(ZONE, { keepLocalTime: true });
  const shown = (chosen.isValid ? chosen : thisHour).toJSDate();
  const choose = (date: Date): void => onChange(date.toISOString().slice(0, MODES[mode].length));

  // Android has one dialog for the day and another for the time.
  function askAndroid(step: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      timeZoneName: ZONE,
      onValueChange: (_event, date) =>
        step === 'date' && mode === 'datetime' ? askAndroid('time', date) : choose(date),
    });
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') askAndroid('date', shown);
    else setUnfolded(!unfolded);
  }

  function finish(): void {
    if (!chosen.isValid) choose(shown);
    setUnfolded(false);
  }

  return (
    <>
      <Row>
        <PickerBox
          field={field}
          icon={CalendarIcon}
          text={chosen.isValid ? chosen.toLocaleString(MODES[mode].format) : undefined}
          disabled={disabled}
          onPress={open}
        />
        {field.optional && value !== '' && !disabled && (
          <IconButton icon={XIcon} label={`Clear ${field.label}`} onPress={() => onChange('')} />
        )}
      </Row>
      {unfolded && (
        <>
          <DateTimePicker
            mode={mode}
            display="inline"
            themeVariant="light"
            accentColor={colors.forest}
            timeZoneName={ZONE}
            value={shown}
            onValueChange={(_event, date) => choose(date)}
          />
          <Button label="Done" variant="soft" onPress={finish} />
        </>
      )}
    </>
  );
}
