import {createThemedStyles, radii, spacing} from '../../theme';

export const useChipStyles = createThemedStyles(colors => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radii.chip,
  },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  withTrailingIcon: {paddingRight: spacing.xs},
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
