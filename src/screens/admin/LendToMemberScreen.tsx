import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {SelectField} from '../../components/common/SelectField';
import {Text} from '../../components/common/Text';
import {FreeItemChooser} from '../../components/loans/FreeItemChooser';
import {LendItemForm} from '../../components/loans/LendItemForm';
import {OfflineNote} from '../../components/loans/OfflineNote';
import {useMembers} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/types';

export default function LendToMemberScreen({
  route,
}: ScreenProps<'LendToMember'>): ReactElement {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const membersQuery = useMembers(groupId);
  const [membershipId, setMembershipId] = useState<string>();
  const [isBorrowerRequired, setIsBorrowerRequired] = useState(false);
  const [itemId, setItemId] = useState<string | null>(null);

  return (
    <PageContainer>
      <OfflineNote />
      <Card>
        <QueryState query={membersQuery} compact>
          {members => (
            <SelectField
              label={t('loans.lend.borrower')}
              icon="person"
              options={members.map(({id, displayName, role}) => ({
                value: id,
                label: displayName,
                icon: role === 'card' ? 'badge' : 'person',
              }))}
              value={membershipId}
              onChange={setMembershipId}
              error={
                isBorrowerRequired && !membershipId
                  ? t('loans.lend.borrowerRequired')
                  : undefined
              }
            />
          )}
        </QueryState>
      </Card>
      <Card title={t('loans.lend.item')}>
        <FreeItemChooser
          groupId={groupId}
          selectedIds={itemId ? [itemId] : []}
          onSelect={setItemId}
        />
        {itemId ? (
          <LendItemForm
            key={itemId}
            groupId={groupId}
            itemId={itemId}
            membershipId={membershipId}
            onMissingBorrower={() => setIsBorrowerRequired(true)}
            onLent={() => setItemId(null)}
          />
        ) : (
          <Text color="secondaryText">{t('loans.lend.intro')}</Text>
        )}
      </Card>
    </PageContainer>
  );
}
