import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toDate, toDay, toInstant, toLocalTime } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { useColors, useResolvedScheme } from '@/stores/theme';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FieldButton } from '../FieldButton';
import type { DateFieldProps, TimeFieldProps } from './types';

export function DateField({ label, value, onChange }: DateFieldProps) {
  const { today, formatDay } = useLocale();
  return (
    <PickerField
      mode="date"
      label={label}
      text={value ? formatDay(value) : undefined}
      date={toDate(value ?? today)}
      onChange={(date) => onChange(toDay(date))}
    />
  );
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { today, formatLocalTime } = useLocale();
  return (
    <PickerField
      mode="time"
      label={label}
      text={formatLocalTime(value)}
      date={new Date(toInstant(today, value))}
      onChange={(date) => onChange(toLocalTime(date))}
    />
  );
}

type PickerFieldProps = {
  mode: 'date' | 'time';
  label: string;
  text: string | undefined;
  date: Date;
  onChange: (date: Date) => void;
};

/** Android has its own picker dialog; on iOS the picker is a view inside the app's dialog. */
function PickerField({ mode, label, text, date, onChange }: PickerFieldProps) {
  const colors = useColors();
  const scheme = useResolvedScheme();
  const { uses24HourClock } = useLocale();
  const [pendingDate, setPendingDate] = useState<Date | null>(null);

  function openPicker() {
    if (Platform.OS !== 'android') return setPendingDate(date);
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: uses24HourClock,
      onValueChange: (_, pickedDate) => onChange(pickedDate),
    });
  }

  function confirmDate(pickedDate: Date) {
    setPendingDate(null);
    onChange(pickedDate);
  }

  return (
    <>
      <FieldButton label={label} value={text} placeholder="Choose a date" onPress={openPicker} />
      {pendingDate && (
        <Dialog
          title={label}
          onClose={() => setPendingDate(null)}
          actions={
            <Button
              label="Done"
              variant="primary"
              isFlexible
              onPress={() => confirmDate(pendingDate)}
            />
          }
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={pendingDate}
            themeVariant={scheme}
            accentColor={colors.link}
            onValueChange={(_, pickedDate) => setPendingDate(pickedDate)}
            style={styles.picker}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
