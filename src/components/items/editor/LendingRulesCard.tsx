import type {Group} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles} from '../../../theme';
import {Card} from '../../common/Card';
import {FormSwitchField} from '../../common/FormSwitchField';
import {FormTextField} from '../../common/FormTextField';
import {SegmentedControl} from '../../common/SegmentedControl';
import {Text} from '../../common/Text';
import {PayoutPrompt} from '../../payments/PayoutPrompt';
import {FieldRow} from './FieldRow';
import type {ItemFormControl} from './itemFormSchema';

interface LendingRulesCardProps {
  control: ItemFormControl;
  ownerGroup: Group;
  onSubmitEditing?: () => void;
}

export function LendingRulesCard({
  control,
  ownerGroup,
  onSubmitEditing,
}: LendingRulesCardProps): ReactElement {
  const {t} = useTranslation();
  const {field: userReturn} = useController({control, name: 'userReturn'});
  const hasPrice = /[1-9]/.test(
    useWatch({control, name: 'price'}).normalize('NFKC'),
  );

  function renderIntegerField(
    name: 'stock' | 'maxDays' | 'graceBefore' | 'graceAfter',
  ): ReactElement {
    return (
      <FormTextField
        control={control}
        name={name}
        label={t(`items.fields.${name}`)}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmitEditing}
      />
    );
  }

  return (
    <Card title={t('items.editor.lending')}>
      <FieldRow>
        {renderIntegerField('stock')}
        {renderIntegerField('maxDays')}
      </FieldRow>
      <View style={layoutStyles.compactColumn}>
        <FieldRow>
          {renderIntegerField('graceBefore')}
          {renderIntegerField('graceAfter')}
        </FieldRow>
        <Text variant="caption">{t('items.editor.graceHint')}</Text>
      </View>
      <FormTextField
        control={control}
        name="price"
        label={t('items.fields.price', {currency: ownerGroup.currency})}
        placeholder={t('items.editor.free')}
        icon="payments"
        inputMode="decimal"
        onSubmitEditing={onSubmitEditing}
      />
      {hasPrice && <PayoutPrompt groupId={ownerGroup.id} />}
      <FormSwitchField
        control={control}
        name="hourly"
        label={t('items.fields.hourly')}
        hint={t('items.editor.hourlyHint')}
      />
      <FormSwitchField
        control={control}
        name="allowNonMembers"
        label={t('items.fields.allowNonMembers')}
        hint={t('items.editor.nonMembersHint')}
      />
      <View style={layoutStyles.compactColumn}>
        <Text bold aria-hidden>
          {t('items.fields.userReturn')}
        </Text>
        <SegmentedControl
          label={t('items.fields.userReturn')}
          options={[
            {value: null, label: t('items.userReturn.groupDefault')},
            {value: true, label: t('items.userReturn.borrower')},
            {value: false, label: t('items.userReturn.admin')},
          ]}
          value={userReturn.value}
          onChange={userReturn.onChange}
        />
        <Text variant="caption">
          {t(
            (userReturn.value ?? ownerGroup.userReturnDefault)
              ? 'items.userReturn.borrowerHint'
              : 'items.userReturn.adminHint',
          )}
        </Text>
      </View>
    </Card>
  );
}
