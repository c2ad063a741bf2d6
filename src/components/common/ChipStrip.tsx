import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layoutStyles, useIsWideLayout} from '../../theme';

/** One scrolling line of chips. A wide layout wraps them, because a mouse cannot swipe. */
export function ChipStrip({
  label,
  children,
}: PropsWithChildren<{label?: string}>): ReactElement {
  return useIsWideLayout() ? (
    <View role="group" aria-label={label} style={layoutStyles.wrappingRow}>
      {children}
    </View>
  ) : (
    <ScrollView
      role="group"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={layoutStyles.row}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({strip: {flexGrow: 0}});
