import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme';
import { useInputStyles } from './inputStyles';

interface Props extends TextInputProps {
  label: string;
  isRefused?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare input, for a search. In a form, use `TextField`. */
export function AppTextInput({ label, isRefused, style, ...input }: Props): ReactElement {
  const styles = useInputStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isRefused}
      placeholderTextColor={usePalette().muted}
      maxFontSizeMultiplier={2}
      // iOS lifts a box of several lines above the keyboard only if the page does the scrolling.
      scrollEnabled={!input.multiline}
      {...input}
      style={[styles.box, input.multiline && styles.tall, isRefused && styles.refused, style]}
    />
  );
}
