import {typedInvitationSchema} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useJoinGroup} from '../../hooks/useGroups';
import {useZodForm} from '../../hooks/useZodForm';
import {openHome} from '../../navigation/navigationRef';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {SubmitButton} from '../app/SubmitButton';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {Text} from '../common/Text';

export function InvitationForm(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const join = useJoinGroup();
  const form = useZodForm({
    schema: typedInvitationSchema,
    defaultValues: {token: ''},
    onSubmit: async ({token}) => openHome((await join.mutateAsync(token)).id),
  });

  return (
    <Card title={t('cards.join.formTitle')}>
      <Text color="secondaryText">{t('cards.join.formHint')}</Text>
      <FormTextField
        control={form.control}
        name="token"
        label={t('cards.join.linkOrCode')}
        icon="link"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton title={t('cards.join.submit')} form={form} />
      <Button
        title={t('cards.join.scan')}
        icon="qr-code-scanner"
        variant="outlined"
        onPress={() => navigation.navigate('Scan')}
      />
    </Card>
  );
}
