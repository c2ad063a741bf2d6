import {Overlay} from '@rneui/themed';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView, View} from 'react-native';
import {
  createThemedStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
} from '../../theme';
import {DOUBLE_TAP_INTERVAL_MS} from '../../utils/doubleTap';
import {Callout} from './Callout';
import {DialogWarningContext} from './dialogWarningContext';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface DialogProps {
  /** Defaults to true, for dialogs that are mounted only while open. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible under the content; usually a ButtonRow. Without it the title has a Close button. */
  footer?: ReactNode;
  /** Set to false when the content is a list. */
  scrollable?: boolean;
}

// With any tabIndex, react-native-web's focus trap would select the backdrop.
const backdropProps: object = {
  accessible: false,
  tabIndex: Platform.OS === 'web' ? null : -1,
};

/** Tells the enclosing Dialog that a nested one covers it. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(
  null,
);

export function Dialog({
  visible = true,
  title,
  onClose,
  children,
  footer,
  scrollable = true,
}: DialogProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const warning = useContext(DialogWarningContext);
  const setIsParentCovered = useContext(SetCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  const openedAtMs = useRef(0);

  useEffect(() => {
    if (visible) {
      openedAtMs.current = Date.now();
      setIsParentCovered?.(true);
      return () => setIsParentCovered?.(false);
    }
  }, [visible, setIsParentCovered]);

  // The second tap of a double tap on the opening button lands on the backdrop.
  function handleBackdropPress(): void {
    if (Date.now() - openedAtMs.current > DOUBLE_TAP_INTERVAL_MS) {
      onClose();
    }
  }

  if (!visible) {
    return null;
  }
  return (
    <SetCoveredContext value={setIsCovered}>
      <Overlay
        isVisible
        aria-label={title}
        aria-hidden={isCovered}
        statusBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        onBackdropPress={handleBackdropPress}
        onRequestClose={onClose}
        pressableProps={backdropProps}
        backdropStyle={styles.backdrop}
        overlayStyle={styles.dialog}>
        {/* Takes the initial focus, so that neither Enter nor an on-screen keyboard is triggered. */}
        <View tabIndex={-1} style={styles.header}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={layoutStyles.fill}>
            {title}
          </Text>
          {!footer && (
            <IconButton
              icon="close"
              label={t('common.close')}
              color="secondaryText"
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </View>
        {warning ? (
          <View style={styles.content}>
            <Callout tone="warning" message={warning} />
          </View>
        ) : null}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, layoutStyles.shrink]}>{children}</View>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Overlay>
    </SetCoveredContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop},
  dialog: {
    width: '92%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '86%',
    padding: 0,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dialog,
  },
  header: {
    outlineWidth: 0,
    outlineStyle: 'solid',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  closeButton: {margin: -10},
  scrollView: {flexGrow: 0},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
}));
