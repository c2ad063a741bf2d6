import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../theme';

const MIN_FIELD_WIDTH = 140;

/** Lays short fields out side by side, and stacks them on narrow screens or with large text. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.cell, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, flexShrink: 1},
});
