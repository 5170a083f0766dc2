import { fieldRules, readTypedDay, readTypedTime, showDay } from '@aile-panosu/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../buttons/RoundButton';
import { Row } from '../layout/Flow';
import type { MomentInputProps } from './momentInputProps';
import { TextBox } from './TextBox';

const MODES = {
  date: {
    icon: 'calendar-outline',
    read: readTypedDay,
    rule: fieldRules.day,
    show: (day: string) => showDay(day, 'numeric'),
  },
  time: {
    icon: 'time-outline',
    read: readTypedTime,
    rule: fieldRules.time,
    show: (time: string) => time,
  },
} as const;

const UNSEEN = { position: 'absolute', left: 0, bottom: 0, visibility: 'hidden' } as const;

/** Typed the Turkish way, whatever the browser's language, or chosen in the browser's own picker. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  latest,
  textBox,
}: MomentInputProps): ReactElement {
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
      <TextBox
        {...textBox}
        label={label}
        placeholder={t(`moment.${mode}.pattern`)}
        inputMode="numeric"
        autoComplete="off"
        value={typing ?? (isValid ? show(value) : value)}
        onChangeText={type}
        onBlur={() => setTyping(null)}
      />
      <RoundButton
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
