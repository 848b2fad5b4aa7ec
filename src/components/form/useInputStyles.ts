import { createThemedStyles, radii, sizes, spacing, typography } from '../../styles/theme';

/** The box that text inputs and picker buttons share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // A `lineHeight` misaligns single-line inputs on iOS.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: sizes.multilineInput, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
