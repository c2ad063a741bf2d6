import {CURRENCIES, type GroupInput} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listTimeZones} from '../../utils/timeZones';
import {FormSwitchField} from '../common/FormSwitchField';
import {FormTextField} from '../common/FormTextField';
import {SelectField} from '../common/SelectField';

interface GroupFieldsProps {
  control: Control<GroupInput, unknown, GroupInput>;
  onSubmit: () => void;
}

const currencyOptions = CURRENCIES.map(currency => ({
  value: currency,
  label: currency,
}));

export function GroupFields({
  control,
  onSubmit,
}: GroupFieldsProps): ReactElement {
  const {t} = useTranslation();
  const timeZone = useController({control, name: 'timeZone'});
  const currency = useController({control, name: 'currency'});
  const timeZoneOptions = listTimeZones(timeZone.field.value).map(value => ({
    value,
    label: value.replaceAll('_', ' '),
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        icon="groups"
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <SelectField
        icon="schedule"
        label={t('groups.form.timeZone')}
        hint={t('groups.form.timeZoneHint')}
        options={timeZoneOptions}
        value={timeZone.field.value}
        onChange={timeZone.field.onChange}
        error={timeZone.fieldState.error?.message}
      />
      <SelectField
        icon="payments"
        label={t('groups.form.currency')}
        hint={t('groups.form.currencyHint')}
        options={currencyOptions}
        value={currency.field.value}
        onChange={currency.field.onChange}
        error={currency.fieldState.error?.message}
      />
      <FormSwitchField
        control={control}
        name="userReturnDefault"
        label={t('groups.form.userReturn')}
        hint={t('groups.form.userReturnHint')}
      />
    </>
  );
}
