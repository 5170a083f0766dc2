import { radii, sizes, textStyles, space, themedStyles, fontFamilies } from '../../theme';

export const useInputStyles = themedStyles((palette) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: sizes.field,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
  refused: { borderColor: palette.danger, borderWidth: 2 },
}));
