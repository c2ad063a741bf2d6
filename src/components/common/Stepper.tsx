import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../theme';
import {FieldMessage, type FieldMessageProps} from './FieldMessage';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {TextField} from './TextField';

interface StepperProps extends FieldMessageProps {
  label: string;
  value: number;
  /** Receives integers from min to max only. */
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  error,
  hint,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  // Holds text that is not yet a value from min to max, such as an empty field.
  const [draftText, setDraftText] = useState<string | null>(null);

  function changeValue(nextValue: number): void {
    setDraftText(null);
    onChange(Math.min(max, nextValue));
  }

  function handleChangeText(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) {
      setDraftText(digits);
    } else {
      changeValue(Number(digits));
    }
  }

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <Text bold aria-hidden>
          {label}
        </Text>
        <FieldMessage error={error} hint={hint} />
      </View>
      <IconButton
        icon="remove"
        label={t('common.decrease', {label})}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <TextField
        label={label}
        hideLabel
        inputMode="numeric"
        selectTextOnFocus
        value={draftText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setDraftText(null)}
        containerStyle={max > 999 ? styles.wideField : styles.field}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={t('common.increase', {label})}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  field: {width: 64},
  wideField: {width: 96},
  input: {textAlign: 'center'},
});
