import {
  createThemedStyles,
  fontSizes,
  radii,
  sizes,
  spacing,
} from '../../theme';

export const useFieldStyles = createThemedStyles(colors => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.row,
    borderColor: colors.inputOutline,
    backgroundColor: colors.input,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.error, outlineColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: fontSizes.label,
    color: colors.text,
    // The enclosing outline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  selectedValue: {flex: 1, fontSize: fontSizes.label},
  multilineInput: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: {marginRight: -spacing.md},
}));
