import { fieldRules, parseDay, parseTime, formatDay } from '@aile-panosu/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { AppTextInput } from './AppTextInput';
import type { DateTimeInputProps } from './dateTimeInputProps';

const MODES = {
  date: {
    icon: 'calendar-outline',
    read: parseDay,
    rule: fieldRules.day,
    show: (day: string) => formatDay(day, 'numeric'),
  },
  time: {
    icon: 'time-outline',
    read: parseTime,
    rule: fieldRules.time,
    show: (time: string) => time,
  },
} as const;

const UNSEEN = { position: 'absolute', left: 0, bottom: 0, visibility: 'hidden' } as const;

/** Typed the Turkish way, whatever the browser's language, or chosen in the browser's own picker. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  latest,
  isRefused,
  inputProps,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const picker = useRef<HTMLInputElement>(null);
  const [typing, setTyping] = useState<string | null>(null);
  const { icon, read, rule, show } = MODES[mode];
  const isValid = 'value' in rule(value);

  function type(text: string): void {
    setTyping(text);
    onChange(read(text));
  }

  return (
    <Row gap="sm">
      <AppTextInput
        {...inputProps}
        label={label}
        isRefused={isRefused}
        placeholder={t(`moment.${mode}.pattern`)}
        inputMode="numeric"
        autoComplete="off"
        value={typing ?? (isValid ? show(value) : value)}
        onChangeText={type}
        onBlur={() => setTyping(null)}
      />
      <IconButton
        icon={icon}
        label={`${label}: ${t(`moment.${mode}.pick`)}`}
        onPress={() => picker.current?.showPicker()}
      />
      <input
        ref={picker}
        type={mode}
        value={isValid ? value : ''}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={UNSEEN}
      />
    </Row>
  );
}
