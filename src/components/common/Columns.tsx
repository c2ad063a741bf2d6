import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsWideLayout} from '../../theme';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Two columns in a wide layout; otherwise right follows left. */
export function Columns({left, right}: ColumnsProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const columnStyle = [styles.spaced, isWideLayout && styles.wideColumn];
  return (
    <View style={[styles.spaced, isWideLayout && styles.wideContainer]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: {gap: spacing.md},
  wideContainer: {flexDirection: 'row', alignItems: 'flex-start'},
  wideColumn: {flex: 1},
});
