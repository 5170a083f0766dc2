import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { sizes } from './dimensions';
import { LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Gives a hook for the present palette's stylesheet, which is built when it is first needed. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  function sheetFor(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

/** The white, outlined, softly shadowed ground of cards and pills. */
export function raisedSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: sizes.line,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  };
}
