import type {Group, Member} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useChangeRole, useRemoveMember} from '../../hooks/useMembers';
import {openHome} from '../../navigation/navigationRef';
import {BorderedRow} from '../common/BorderedRow';
import {Button} from '../common/Button';
import {useConfirm} from '../common/ConfirmProvider';
import {IconButton} from '../common/IconButton';
import {useLeaveConfirmation} from '../groups/useLeaveConfirmation';

interface MemberRowProps {
  group: Group;
  member: Member;
}

export function MemberRow({group, member}: MemberRowProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const roleChange = useChangeRole();
  const removal = useRemoveMember();
  const confirmLeaving = useLeaveConfirmation();
  const {id: membershipId, displayName: name} = member;
  const isOwn = membershipId === group.membershipId;
  const role = t(`groups.roles.${member.role}`);
  const roleAction = member.role === 'admin' ? 'demote' : 'promote';

  const requestsByAction = {
    promote: () => roleChange.mutateAsync({membershipId, role: 'admin'}),
    demote: () => roleChange.mutateAsync({membershipId, role: 'member'}),
    remove: () => removal.mutateAsync(membershipId),
  };

  async function confirmAction(
    action: keyof typeof requestsByAction,
  ): Promise<void> {
    const isConfirmed = await (isOwn && action === 'remove'
      ? confirmLeaving(group)
      : confirm({
          title: t(`cards.members.${action}.title`, {name}),
          message: t(`cards.members.${action}.message`),
          confirmLabel: t(`cards.members.${action}.confirm`),
          destructive: action === 'remove',
          onConfirm: requestsByAction[action],
        }));
    if (isConfirmed && isOwn) {
      openHome();
    }
  }

  return (
    <BorderedRow
      title={name}
      subtitle={isOwn ? t('cards.members.ownRole', {role}) : role}
      trailing={
        <>
          <Button
            variant="text"
            compact
            title={t(`cards.members.${roleAction}.confirm`)}
            label={t(`cards.members.${roleAction}.action`, {name})}
            disabled={!isOnline}
            onPress={() => confirmAction(roleAction)}
          />
          <IconButton
            icon={isOwn ? 'logout' : 'delete'}
            color="error"
            label={
              isOwn
                ? t('account.leave.label', {name: group.name})
                : t('cards.members.remove.action', {name})
            }
            disabled={!isOnline}
            onPress={() => confirmAction('remove')}
          />
        </>
      }
    />
  );
}
