import type { Day } from '@aile-panosu/core';
import type { RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-01-10` or `19:30`; empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  latest?: Day;
  isRefused?: boolean;
  /** For the web, where a date or a time can be typed. */
  inputProps?: TextInputProps & RefAttributes<TextInput>;
}
