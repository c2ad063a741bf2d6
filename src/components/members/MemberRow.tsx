import type {Group, Member} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLeaveGroup} from '../../hooks/useGroups';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useChangeRole, useRemoveMember} from '../../hooks/useMembers';
import {openHome} from '../../navigation/navigationRef';
import {Avatar} from '../common/Avatar';
import {BorderedRow} from '../common/BorderedRow';
import {Button} from '../common/Button';
import {useConfirm} from '../common/ConfirmProvider';
import {IconButton} from '../common/IconButton';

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
  const leave = useLeaveGroup();
  const {id: membershipId, displayName: name} = member;
  const isOwn = membershipId === group.membershipId;
  const role = t(`groups.roles.${member.role}`);
  const roleAction = member.role === 'admin' ? 'demote' : 'promote';
  const removalAction = isOwn ? 'leave' : 'remove';

  const actions = {
    promote: () => roleChange.mutateAsync({membershipId, role: 'admin'}),
    demote: () => roleChange.mutateAsync({membershipId, role: 'member'}),
    remove: () => removal.mutateAsync(membershipId),
    leave: () => leave.mutateAsync(group),
  };

  async function confirmAction(action: keyof typeof actions): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`cards.members.${action}.title`, {name}),
      message: t(`cards.members.${action}.message`),
      confirmLabel: t(`cards.members.${action}.confirm`),
      destructive: action === removalAction,
      onConfirm: actions[action],
    });
    if (isConfirmed && isOwn) {
      openHome();
    }
  }

  return (
    <BorderedRow
      title={name}
      subtitle={isOwn ? t('cards.members.ownRole', {role}) : role}
      leading={<Avatar name={name} />}
      trailing={
        <IconButton
          icon={isOwn ? 'logout' : 'delete'}
          color="error"
          label={t(`cards.members.${removalAction}.action`, {name})}
          disabled={!isOnline}
          onPress={() => confirmAction(removalAction)}
        />
      }>
      <Button
        variant="outlined"
        compact
        title={t(`cards.members.${roleAction}.confirm`)}
        label={t(`cards.members.${roleAction}.action`, {name})}
        disabled={!isOnline}
        onPress={() => confirmAction(roleAction)}
        style={styles.roleButton}
      />
    </BorderedRow>
  );
}

const styles = StyleSheet.create({roleButton: {alignSelf: 'flex-end'}});
