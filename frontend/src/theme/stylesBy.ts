import { StyleSheet, type TextStyle } from 'react-native';

/**
 * For a style that depends on one of a few values. react-native-web turns a stylesheet's entry into
 * classes once, but works out an inline style anew for every element.
 */
export function stylesBy<Value, Style extends TextStyle>(
  describe: (value: Value) => Style,
): (value: Value) => Style {
  const known = new Map<Value, Style>();
  return (value) => {
    const style = known.get(value) ?? StyleSheet.create({ style: describe(value) }).style;
    known.set(value, style);
    return style;
  };
}

export const colored = stylesBy((color: string) => ({ color }));
