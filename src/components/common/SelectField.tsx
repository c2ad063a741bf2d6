import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {layoutStyles} from '../../theme';
import {FieldMessage, type FieldMessageProps} from './FieldMessage';
import {useFieldStyles} from './fieldStyles';
import {Icon, type IconName} from './Icon';
import {SelectDialog, type SelectOption} from './SelectDialog';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectFieldProps<Value> extends FieldMessageProps {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  initialScrollValue?: Value;
  onChange: (value: Value) => void;
  icon?: IconName;
  placeholder?: string;
  searchable?: boolean;
  disabled?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A button named `label: selected option` that opens a SelectDialog. */
export function SelectField<Value>({
  label,
  icon,
  placeholder,
  disabled,
  error,
  hint,
  containerStyle,
  ...dialogProps
}: SelectFieldProps<Value>): ReactElement {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = dialogProps.options.find(
    option => option.value === dialogProps.value,
  );
  const valueText =
    selectedOption?.label ?? placeholder ?? t('common.notSelected');

  return (
    <View style={[layoutStyles.compactColumn, containerStyle]}>
      <Text bold aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={t('common.labelledValue', {label, value: valueText})}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[styles.outline, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} />}
        <Text
          color={selectedOption ? 'text' : 'secondaryText'}
          numberOfLines={1}
          style={styles.selectedValue}>
          {valueText}
        </Text>
        <Icon name="arrow-drop-down" color="secondaryText" />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
      {isOpen && (
        <SelectDialog
          {...dialogProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
