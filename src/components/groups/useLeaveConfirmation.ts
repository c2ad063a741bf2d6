import type {Group} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {useLeaveGroup} from '../../hooks/useGroups';
import {useConfirm} from '../common/ConfirmProvider';

/** Returns a function that asks for confirmation and resolves to true once the caller has left group. */
export function useLeaveConfirmation(): (group: Group) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const mutation = useLeaveGroup();
  return group =>
    confirm({
      title: t('account.leave.title', {name: group.name}),
      message: t('account.leave.message'),
      confirmLabel: t('account.leave.confirm'),
      destructive: true,
      onConfirm: () => mutation.mutateAsync(group),
    });
}
