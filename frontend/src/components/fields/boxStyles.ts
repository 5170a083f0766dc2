import { corner, extent, lettering, space, themedStyles, typeface } from '../../theme';

export const useBoxStyles = themedStyles((palette) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: extent.field,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: typeface.regular,
    fontSize: lettering.body.fontSize,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
  refused: { borderColor: palette.danger, borderWidth: 2 },
}));
