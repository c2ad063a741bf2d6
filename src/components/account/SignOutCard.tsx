import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useDeleteAccount} from '../../hooks/useProfile';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {useConfirm} from '../common/ConfirmProvider';

export function SignOutCard(): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {isCardSession, signOut} = useSession();
  const deleteAccount = useDeleteAccount();

  function handleDelete(): void {
    void confirm({
      title: t('account.delete.title'),
      message: t('account.delete.message'),
      confirmLabel: t('account.delete.action'),
      destructive: true,
      onConfirm: () => deleteAccount.mutateAsync(),
    });
  }

  return (
    <Card>
      <Button
        variant="outlined"
        destructive
        icon="logout"
        title={t('account.signOut')}
        onPress={signOut}
      />
      {!isCardSession && (
        <Button
          variant="text"
          destructive
          compact
          title={t('account.delete.action')}
          onPress={handleDelete}
        />
      )}
    </Card>
  );
}
