import { dateToDay, dayToDate, formatDay } from '@aile-panosu/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { AppPressable } from '../buttons/AppPressable';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { useInputStyles } from './inputStyles';

const MODES = {
  date: {
    icon: 'calendar-outline',
    read: dayToDate,
    write: dateToDay,
    show: (day: string) => formatDay(day, 'numeric'),
  },
  time: {
    icon: 'time-outline',
    read: (time: string) => new Date(`${dateToDay(new Date())}T${time}:00`),
    write: (date: Date) => format(date, 'HH:mm'),
    show: (time: string) => time,
  },
} as const;

/** Android opens its own dialog; iOS unfolds a wheel under the field. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  latest,
  isRefused,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const { icon, read, write, show } = MODES[mode];
  const shown = value ? show(value) : t('common.choose');
  // A picked day keeps the hour that the picker starts with, and Hermes can be an hour off in past years.
  const start = mode === 'date' ? dayToDate(latest ?? dateToDay(new Date())) : new Date();
  const picker = {
    mode,
    value: value ? read(value) : start,
    maximumDate: latest ? dayToDate(latest) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(write(date)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setWheelOpen(!isWheelOpen);
    const buttons = {
      positiveButton: { label: t('common.ok') },
      negativeButton: { label: t('common.cancel') },
    };
    DateTimePickerAndroid.open({
      ...picker,
      ...buttons,
      is24Hour: true,
      firstDayOfWeek: 1,
      // A birth date is a hundred swipes away by month.
      startOnYearSelection: mode === 'date' && !value,
    });
  }

  function acceptWheel(): void {
    // A wheel that was never turned has reported no value.
    onChange(write(picker.value));
    setWheelOpen(false);
  }

  return (
    <>
      <AppPressable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[styles.box, isRefused && styles.refused]}
      >
        <Row gap="sm">
          <Icon name={icon} tone="accent" />
          <AppText tone={value ? 'text' : 'muted'}>{shown}</AppText>
        </Row>
      </AppPressable>
      {isWheelOpen && <DateTimePicker {...picker} display="spinner" locale="tr-TR" />}
      {isWheelOpen && (
        <PillButton variant="soft" size="compact" label={t('common.ok')} onPress={acceptWheel} />
      )}
    </>
  );
}
