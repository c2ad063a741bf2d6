import {loginSchema} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useSendCode, type CodeRecipient} from '../../hooks/useAuth';
import {useZodForm} from '../../hooks/useZodForm';
import {SubmitButton} from '../app/SubmitButton';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';

interface CodeFormProps {
  recipient: CodeRecipient;
  onBack: () => void;
}

export function CodeForm({recipient, onBack}: CodeFormProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {signInWithCode} = useSession();
  const sendCode = useSendCode();
  const codeForm = useZodForm({
    schema: loginSchema,
    defaultValues: {email: recipient.email, code: ''},
    // The field loses focus whenever the user leaves to read the email.
    mode: 'onSubmit',
    onSubmit: signInWithCode,
  });

  function handleResend(): void {
    sendCode.mutate(recipient, {
      onSuccess() {
        codeForm.form.reset();
        showToast(t('auth.code.resent'));
      },
    });
  }

  return (
    <Card title={t('auth.code.title')}>
      <Text>
        {t(recipient.displayName ? 'auth.code.sent' : 'auth.code.sentIfKnown', {
          email: recipient.email,
        })}
      </Text>
      <FormTextField
        control={codeForm.control}
        name="code"
        icon="pin"
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={codeForm.submit}
      />
      <SubmitButton title={t('auth.titles.SignIn')} form={codeForm} />
      <InlineError error={sendCode.error} />
      <ButtonRow>
        <Button variant="text" compact title={t('app.back')} onPress={onBack} />
        <Button
          variant="text"
          compact
          title={t('auth.code.resend')}
          loading={sendCode.isPending}
          onPress={handleResend}
        />
      </ButtonRow>
    </Card>
  );
}
