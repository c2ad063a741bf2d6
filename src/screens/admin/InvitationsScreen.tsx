import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/common/Button';
import {Callout} from '../../components/common/Callout';
import {EmptyState} from '../../components/common/EmptyState';
import {InlineError} from '../../components/common/InlineError';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {InvitationCard} from '../../components/members/InvitationCard';
import {useGroup} from '../../hooks/useGroups';
import {useCreateInvitation, useInvitations} from '../../hooks/useInvitations';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/types';

export default function InvitationsScreen({
  route,
}: ScreenProps<'Invitations'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const group = useGroup(groupId);
  const invitationsQuery = useInvitations(groupId);
  const creation = useCreateInvitation(groupId);

  const createButton: ButtonProps = {
    title: t('cards.invitations.create'),
    icon: 'add-link',
    loading:
      creation.isPending || (creation.isSuccess && invitationsQuery.isFetching),
    disabled: !isOnline,
    onPress: () => creation.mutate(),
  };

  return (
    <PageContainer onRefresh={invitationsQuery.refetch}>
      {group && group.memberCount >= group.memberLimit && (
        <Callout tone="warning" message={t('cards.members.fullHint')} />
      )}
      <InlineError error={creation.error} onRetry={createButton.onPress} />
      <QueryState query={invitationsQuery}>
        {invitations =>
          invitations.length === 0 ? (
            <EmptyState
              icon="group-add"
              title={t('cards.invitations.emptyTitle')}
              message={t('cards.invitations.hint')}
              action={createButton}
            />
          ) : (
            <>
              <Callout message={t('cards.invitations.hint')} />
              <Button
                {...createButton}
                title={t('cards.invitations.createAnother')}
                variant="outlined"
              />
              {invitations.map(invitation => (
                <InvitationCard
                  key={invitation.id}
                  invitation={invitation}
                  groupName={group?.name ?? ''}
                />
              ))}
            </>
          )
        }
      </QueryState>
    </PageContainer>
  );
}
