import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRequiredContext} from '../../context/useRequiredContext';
import {
  createThemedStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
} from '../../theme';
import type {ButtonProps} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DURATIONS_MS = {success: 4000, error: 8000};
/** Clears page footers, and the floating button above the tab bar. */
const BOTTOM_OFFSET = 140;

type ToastKind = keyof typeof DURATIONS_MS;
type ToastAction = Pick<ButtonProps, 'title' | 'onPress'>;
/** action is a shortcut: the toast times out, so a screen must offer the same action. */
type ShowToast = (
  message: string,
  kind?: ToastKind,
  action?: ToastAction,
) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    kind: ToastKind;
    action?: ToastAction;
  } | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, kind = 'success', action) => {
      setToast({message, kind, action});
      AccessibilityInfo.announceForAccessibility(message);
    },
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutId = setTimeout(
      () => setToast(null),
      DURATIONS_MS[toast.kind],
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View
        role="status"
        style={[styles.region, {bottom: BOTTOM_OFFSET + insets.bottom}]}>
        {toast && (
          <View style={[styles.toast, !toast.action && styles.passive]}>
            <Icon
              name={toast.kind === 'error' ? 'error-outline' : 'check-circle'}
              size={20}
              color="onToast"
            />
            <Text color="onToast" style={layoutStyles.fill}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
                style={styles.action}>
                <Text color="onToast" bold style={styles.actionTitle}>
                  {toast.action.title}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const useStyles = createThemedStyles(colors => ({
  region: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: {pointerEvents: 'none'},
  action: {
    justifyContent: 'center',
    maxWidth: '45%',
    marginVertical: -spacing.md,
  },
  actionTitle: {textDecorationLine: 'underline'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.toast,
  },
}));
