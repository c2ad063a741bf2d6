import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, toneColors, useColors, type Tone} from '../../theme';
import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Matches the width of sibling content, instead of a dialog's. */
  fullWidth?: boolean;
  /** Rendered under action. */
  children?: ReactNode;
}

/** A centred card with a large icon, for empty lists, results and explanations. Its parent provides the padding. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  fullWidth,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={styles.container}>
      <Card style={[styles.card, !fullWidth && styles.narrow]}>
        <View
          style={[styles.iconCircle, {backgroundColor: colors[background]}]}>
          <Icon name={icon} size={44} color={foreground} />
        </View>
        <Text variant="title" role="heading" aria-level={2} centered>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" centered>
            {message}
          </Text>
        ) : null}
        {action && <Button {...action} />}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {width: '100%', padding: spacing.xl},
  narrow: {maxWidth: sizes.dialogWidth},
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: 40,
  },
});
