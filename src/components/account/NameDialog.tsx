import {signUpSchema} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateProfile} from '../../hooks/useProfile';
import {useZodForm} from '../../hooks/useZodForm';
import {SubmitButton} from '../app/SubmitButton';
import {Dialog} from '../common/Dialog';
import {FormTextField} from '../common/FormTextField';

const formSchema = signUpSchema.pick({displayName: true});

interface NameDialogProps {
  displayName: string;
  onClose: () => void;
}

export function NameDialog({
  displayName,
  onClose,
}: NameDialogProps): ReactElement {
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  const nameForm = useZodForm({
    schema: formSchema,
    defaultValues: {displayName},
    onSubmit: values => updateProfile.mutateAsync(values, {onSuccess: onClose}),
  });
  return (
    <Dialog title={t('account.changeName')} onClose={onClose}>
      <FormTextField
        control={nameForm.control}
        name="displayName"
        icon="person"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={nameForm.submit}
      />
      <SubmitButton title={t('common.save')} form={nameForm} />
    </Dialog>
  );
}
