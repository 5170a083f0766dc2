import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { askReminderPermission } from '../../hooks/data';
import { ToggleRow } from './ToggleRow';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends Pick<
  FieldProps<Values, boolean>,
  'control' | 'name' | 'hint'
> {
  onTurnOn?: () => void;
  /** Why no reminder would come. It is shown in place of the hint. */
  obstacle?: string;
}

/** Turning it on is the moment to ask the phone for permission. */
export function ReminderToggle<Values extends FieldValues>({
  onTurnOn,
  hint,
  obstacle,
  ...field
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, frame } = useField<Values, boolean>({
    ...field,
    label: t('reminderToggle.label'),
  });

  function toggle(isOn: boolean): void {
    onChange(isOn);
    if (!isOn) return;
    onTurnOn?.();
    void askReminderPermission();
  }

  return (
    <ToggleRow
      label={frame.label}
      hint={obstacle ?? (Platform.OS === 'web' ? t('reminderToggle.web') : hint)}
      value={value}
      onChange={toggle}
    />
  );
}
