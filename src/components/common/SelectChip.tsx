import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';
import type {IconName} from './Icon';
import {SelectDialog, type SelectOption} from './SelectDialog';

interface SelectChipProps<Value> {
  label: string;
  icon: IconName;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip named `label: selected option` that opens a SelectDialog. */
export function SelectChip<Value>({
  label,
  icon,
  ...dialogProps
}: SelectChipProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title =
    dialogProps.options.find(option => option.value === dialogProps.value)
      ?.label ?? label;
  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="arrow-drop-down"
        title={title}
        label={t('common.labelledValue', {label, value: title})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectDialog
          {...dialogProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
