import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { sizes } from './dimensions';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a stylesheet once for each palette, and gives a hook that picks the present one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(LIGHT_PALETTE));
  const dark = StyleSheet.create(describe(DARK_PALETTE));
  return function useStyles() {
    return usePalette() === DARK_PALETTE ? dark : light;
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
