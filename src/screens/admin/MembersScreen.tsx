import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardDialog,
  type CardDialogState,
} from '../../components/cards/CardDialog';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {Card} from '../../components/common/Card';
import {PageContainer} from '../../components/common/PageContainer';
import {PageFallback} from '../../components/common/PageFallback';
import {CardList} from '../../components/members/CardList';
import {MemberCapacityCard} from '../../components/members/MemberCapacityCard';
import {MemberRow} from '../../components/members/MemberRow';
import {useGroup} from '../../hooks/useGroups';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMembers} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/types';

export default function MembersScreen({
  route,
  navigation,
}: ScreenProps<'Members'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const group = useGroup(groupId);
  const membersQuery = useMembers(groupId);
  const {data: members, refetch} = membersQuery;
  const [dialogState, setDialogState] = useState<CardDialogState | null>(null);

  // People join while Invitations is shown above this screen.
  useFocusEffect(
    useCallback(() => {
      void refetch({cancelRefetch: false});
    }, [refetch]),
  );

  if (!group || !members) {
    return <PageFallback query={membersQuery} />;
  }
  return (
    <PageContainer onRefresh={refetch}>
      <MemberCapacityCard
        memberCount={members.length}
        memberLimit={group.memberLimit}>
        <ButtonRow>
          <Button
            title={t('cards.members.invite')}
            icon="person-add"
            onPress={() => navigation.navigate('Invitations', {groupId})}
          />
          <Button
            title={t('cards.card.issue')}
            icon="badge"
            variant="outlined"
            disabled={!isOnline}
            onPress={() => setDialogState({mode: 'issue'})}
          />
        </ButtonRow>
      </MemberCapacityCard>
      <Card title={t('cards.members.accounts')}>
        {members
          .filter(member => member.role !== 'card')
          .map(member => (
            <MemberRow key={member.id} group={group} member={member} />
          ))}
      </Card>
      <CardList
        groupId={groupId}
        cards={members.filter(member => member.role === 'card')}
        onOpenDialog={setDialogState}
      />
      {dialogState && (
        <CardDialog
          groupId={groupId}
          state={dialogState}
          onStateChange={setDialogState}
        />
      )}
    </PageContainer>
  );
}
