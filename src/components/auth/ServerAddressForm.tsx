import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useSession} from '../../context/SessionContext';
import {useConnectServer} from '../../hooks/useAuth';
import {useZodForm} from '../../hooks/useZodForm';
import {serverUrlSchema} from '../../utils/serverUrlSchema';
import {SubmitButton} from '../app/SubmitButton';
import {Callout} from '../common/Callout';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {Text} from '../common/Text';

const formSchema = z.object({serverUrl: serverUrlSchema});

export function ServerAddressForm({
  onConnected,
}: {
  onConnected?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {serverUrl, profile} = useSession();
  const connectServer = useConnectServer();
  const addressForm = useZodForm({
    schema: formSchema,
    defaultValues: {serverUrl: serverUrl ?? ''},
    // onSuccess is skipped when the resulting sign-out has unmounted this form.
    onSubmit: values =>
      connectServer.mutateAsync(values.serverUrl, {onSuccess: onConnected}),
  });

  return (
    <Card title={t('auth.server.title')}>
      <Text color="secondaryText">{t('auth.server.explanation')}</Text>
      <FormTextField
        control={addressForm.control}
        name="serverUrl"
        icon="dns"
        label={t('auth.titles.ServerAddress')}
        placeholder="lend.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={addressForm.submit}
      />
      {profile && (
        <Callout tone="warning" message={t('auth.server.signOutWarning')} />
      )}
      <SubmitButton title={t('auth.server.connect')} form={addressForm} />
    </Card>
  );
}
