import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Text} from './Text';

interface CardProps {
  title?: string;
  /** Shown at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  action,
  children,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={title ? 'group' : undefined}
      aria-label={title}
      style={[styles.card, style]}>
      {title ? (
        <View style={layoutStyles.row}>
          <Text
            variant="label"
            role="heading"
            aria-level={2}
            style={layoutStyles.fill}>
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // Keeps a touch target from increasing the title row's height.
  action: {marginVertical: -spacing.md},
}));
