import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface EventRowProps {
  icon: IconName;
  /** A sentence. It is never truncated, because its verb may follow a long name. */
  title: string;
  detail?: string | null;
  /** The time, and who caused the event. */
  caption: string;
  /** Shown beside caption. */
  badge?: ReactNode;
  onPress?: () => void;
}

/** An entry of a feed: a group named by title. */
export function EventRow({
  icon,
  title,
  detail,
  caption,
  badge,
  onPress,
}: EventRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={20} />
      </View>
      <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
        <Text bold>{title}</Text>
        {detail ? <Text>{detail}</Text> : null}
        <View style={layoutStyles.row}>
          <Text variant="caption" style={layoutStyles.fill}>
            {caption}
          </Text>
          {badge}
        </View>
      </View>
    </View>
  );
  return (
    <View role="group" aria-label={title}>
      {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  iconCircle: {
    padding: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryTint,
  },
}));
