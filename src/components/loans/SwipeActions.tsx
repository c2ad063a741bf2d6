import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../../theme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import type {LoanAction} from './useLoanActions';

interface SwipeActionsProps {
  actions: Omit<LoanAction, 'name'>[];
  /** children must ignore presses while isSwiped, because a mouse drag ends with a click. */
  children: (isSwiped: boolean) => ReactNode;
}

/**
 * Reveals actions on a left swipe. They are shortcuts to controls that exist
 * elsewhere, so they are hidden from screen readers and the keyboard.
 * Requires a GestureHandlerRootView ancestor.
 */
export function SwipeActions({
  actions,
  children,
}: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  function renderActions(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(
          ({title, icon, destructive, disabled, loading, onPress}) => (
            <Touchable
              key={title}
              tabIndex={-1}
              disabled={disabled || loading}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, destructive && styles.destructive]}>
              <Icon name={icon} color="onPrimary" />
              <Text variant="caption" color="onPrimary" bold centered>
                {title}
              </Text>
            </Touchable>
          ),
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={renderActions}
      containerStyle={styles.container}>
      {children(isSwiped)}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {borderRadius: radii.card},
  // The margin keeps the fill from showing through the row's anti-aliased corners.
  actions: {
    flexDirection: 'row',
    gap: 1,
    margin: 1,
    overflow: 'hidden',
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  action: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.primaryFill,
  },
  destructive: {backgroundColor: colors.errorFill},
}));
