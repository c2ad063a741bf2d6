import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BorderedRowProps {
  title: string;
  subtitle?: string;
  /** Unlimited by default. */
  subtitleLineCount?: number;
  icon?: IconName;
  /** An avatar or thumbnail. */
  leading?: ReactNode;
  /** Badges and buttons; rendered outside the pressable area, so controls do not nest. */
  trailing?: ReactNode;
  /** Rendered under the row at full width. */
  children?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

/** A group named by title. */
export function BorderedRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  trailing,
  children,
  selected = false,
  onPress,
}: BorderedRowProps): ReactElement {
  const styles = useStyles();
  const summary = (
    <>
      {icon && <Icon name={icon} />}
      {leading}
      <View style={layoutStyles.fill}>
        <Text
          variant="label"
          color={selected ? 'primary' : 'text'}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="secondaryText" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.container, selected && styles.selected]}>
      <View style={[styles.row, styles.wrapping]}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {trailing ? (
          <View style={[styles.row, styles.trailing]}>{trailing}</View>
        ) : null}
      </View>
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    borderWidth: 1,
    borderRadius: radii.row,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    // With less width than this, trailing moves to its own line.
    flexBasis: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  trailing: {paddingRight: spacing.sm},
  details: {gap: spacing.sm, padding: spacing.md, paddingTop: 0},
}));
