import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the radio group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              centered
              bold={isSelected}
              color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.button - 1,
  },
  selected: {backgroundColor: colors.primaryFill},
}));
