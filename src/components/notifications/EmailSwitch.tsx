import type {EmailCategory} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateEmailSetting} from '../../hooks/useEmailSettings';
import {useIsOnline} from '../../hooks/useIsOnline';
import {InlineError} from '../common/InlineError';
import {SwitchField} from '../common/SwitchField';

interface EmailSwitchProps {
  category: EmailCategory;
  isEnabled: boolean;
}

export function EmailSwitch({
  category,
  isEnabled,
}: EmailSwitchProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useUpdateEmailSetting();
  return (
    <>
      <SwitchField
        label={t(`notifications.categories.${category}`)}
        value={mutation.isPending ? mutation.variables.isEnabled : isEnabled}
        disabled={!isOnline}
        onChange={value => mutation.mutate({category, isEnabled: value})}
      />
      <InlineError error={mutation.error} />
    </>
  );
}
