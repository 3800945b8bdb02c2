import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { atNoon, toLocalDate } from '../../domain/dates';
import { Button } from '../../ui/components/Button';
import { Dialog } from '../../ui/components/Dialog';
import { Touch } from '../../ui/components/Touch';
import type { DatePickerProps } from '../../ui/services';

export function DeviceDatePicker({
  label,
  spoken,
  value,
  latest,
  onChange,
  children,
}: DatePickerProps) {
  // iOS also reports a date while the user is only turning the month or year.
  const [browsed, setBrowsed] = useState<Date | null>(null);
  // iOS compares the maximum as an instant, so noon would be past this morning.
  const maximumDate =
    latest === undefined ? undefined : endOfDay(atNoon(latest));

  function open() {
    const shown = atNoon(
      latest !== undefined && value > latest ? latest : value,
    );
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: shown,
        maximumDate,
        onValueChange: (_event, date) => onChange(toLocalDate(date)),
      });
    } else {
      Keyboard.dismiss();
      setBrowsed(shown);
    }
  }

  function close(date: Date) {
    setBrowsed(null);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <Touch
        aria-label={label}
        accessibilityValue={{ text: spoken }}
        onPress={open}
      >
        {children}
      </Touch>
      {browsed && (
        <Dialog
          title={label}
          onClose={() => setBrowsed(null)}
          actions={<Button label="Done" onPress={() => close(browsed)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={browsed}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setBrowsed(date)}
            style={styles.calendar}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
