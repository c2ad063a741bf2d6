import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ActivityMonitorProps} from '../types';

export function ActivityMonitor({
  onActivity,
  children,
}: ActivityMonitorProps): ReactElement {
  // The software keyboard sends no touch events. TextInput's change event
  // bubbles to ancestors, although ViewProps does not declare onChange.
  const handlers = {onTouchStart: onActivity, onChange: onActivity};

  return (
    <View style={styles.container} {...handlers}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
