import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useGroup, useJoinGroup} from '../../hooks/useGroups';
import {useInvitationPreview} from '../../hooks/useInvitations';
import {useIsOnline} from '../../hooks/useIsOnline';
import {openHome} from '../../navigation/navigationRef';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {hasErrorCode, isRetryableError} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {InlineError} from '../common/InlineError';
import {QueryFallback} from '../common/QueryFallback';

/** Names the group and asks first, because opening a link must not reveal the user's name to it. */
export function InvitationPrompt({token}: {token: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const previewQuery = useInvitationPreview(token);
  const joinedGroup = useGroup(previewQuery.data?.groupId);
  const join = useJoinGroup();

  function joinGroup(): void {
    join.mutate(token, {onSuccess: group => openHome(group.id)});
  }

  if (
    hasErrorCode(previewQuery.error, 'invalid_invitation', 'validation_failed')
  ) {
    return (
      <EmptyState
        icon="link-off"
        tone="warning"
        title={t('cards.join.invalidTitle')}
        message={getErrorText(previewQuery.error)}
        action={{
          title: t('cards.join.enterAnother'),
          onPress: () => navigation.replace('JoinGroup'),
        }}
      />
    );
  }
  if (!previewQuery.data) {
    return <QueryFallback query={previewQuery} />;
  }
  if (joinedGroup && join.isIdle) {
    return (
      <EmptyState
        icon="check-circle"
        tone="success"
        title={joinedGroup.name}
        message={t('cards.join.alreadyMember')}
        action={{
          title: t('cards.join.openGroup'),
          onPress: () => openHome(joinedGroup.id),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="group-add"
      tone="primary"
      title={previewQuery.data.groupName}
      message={t('cards.join.invited')}
      action={{
        title: t('cards.join.submit'),
        loading: join.isPending,
        disabled: !isOnline,
        onPress: joinGroup,
      }}>
      <InlineError
        error={join.error}
        onRetry={isRetryableError(join.error) ? joinGroup : undefined}
      />
      <Button
        title={t('cards.join.decline')}
        variant="text"
        onPress={() => openHome()}
      />
    </EmptyState>
  );
}
