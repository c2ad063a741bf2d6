import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/**
 * Spaces the rows of a FlatList. Do not use `gap` for that: a scroll offset inside
 * a gap matches no cell, and the list then mounts every row from index 0.
 */
export function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({separator: {height: spacing.sm}});
