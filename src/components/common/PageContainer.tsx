import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, layoutStyles} from '../../theme';
import {KeyboardAvoidingContainer} from './KeyboardAvoidingContainer';
import {useContentStyle, type ContentLayout} from './useContentStyle';
import {useRefreshControl} from './useRefreshControl';

interface PageContainerProps extends ContentLayout {
  children: ReactNode;
  /** Set to false when the child is a list; it then gets no padding or width limit. */
  scrollable?: boolean;
  /** Centres the content vertically. */
  centered?: boolean;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export function PageContainer({
  children,
  scrollable = true,
  centered = false,
  footer,
  onRefresh,
  scrollRef,
  ...layout
}: PageContainerProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle(layout);
  const footerStyle = useContentStyle({wide: layout.wide});
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={styles.page}>
      <KeyboardAvoidingContainer>
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              contentStyle,
              layoutStyles.column,
              centered && styles.centered,
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={layoutStyles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[footerStyle, layoutStyles.column]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingContainer>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  centered: {justifyContent: 'center'},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
