import {codeRequestSchema, signUpSchema} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSendCode, type CodeRecipient} from '../../hooks/useAuth';
import {useZodForm} from '../../hooks/useZodForm';
import {SubmitButton} from '../app/SubmitButton';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {SegmentedControl} from '../common/SegmentedControl';

interface EmailFormProps {
  /** With a displayName, even an empty one, the form opens at Sign up. */
  initialRecipient: CodeRecipient;
  onCodeSent: (recipient: CodeRecipient) => void;
}

export function EmailForm({
  initialRecipient,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const {t} = useTranslation();
  const sendCode = useSendCode();
  const [isSignUp, setIsSignUp] = useState(
    initialRecipient.displayName !== undefined,
  );
  const emailForm = useZodForm<CodeRecipient, CodeRecipient>({
    schema: isSignUp ? signUpSchema : codeRequestSchema,
    defaultValues: {displayName: '', ...initialRecipient},
    async onSubmit(recipient) {
      await sendCode.mutateAsync(recipient);
      onCodeSent(recipient);
    },
  });

  return (
    <Card>
      <SegmentedControl
        label={t('auth.mode')}
        options={[
          {value: false, label: t('auth.titles.SignIn')},
          {value: true, label: t('auth.signUp')},
        ]}
        value={isSignUp}
        onChange={setIsSignUp}
      />
      {isSignUp && (
        <FormTextField
          control={emailForm.control}
          name="displayName"
          icon="person"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => emailForm.form.setFocus('email')}
        />
      )}
      <FormTextField
        control={emailForm.control}
        name="email"
        icon="mail"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={emailForm.submit}
      />
      <SubmitButton title={t('auth.sendCode')} form={emailForm} />
    </Card>
  );
}
