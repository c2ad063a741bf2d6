import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../common/Card';
import {ProgressBar} from '../common/ProgressBar';
import {Text} from '../common/Text';

interface MemberCapacityCardProps {
  memberCount: number;
  memberLimit: number;
  children: ReactNode;
}

export function MemberCapacityCard({
  memberCount,
  memberLimit,
  children,
}: MemberCapacityCardProps): ReactElement {
  const {t} = useTranslation();
  const isFull = memberCount >= memberLimit;
  const title = t('groups.manage.memberCount', {memberCount, memberLimit});

  return (
    <Card title={title}>
      <ProgressBar
        label={title}
        value={Math.min(memberCount, memberLimit)}
        max={memberLimit}
        tone={isFull ? 'warning' : 'primary'}
      />
      <Text color="secondaryText">
        {t(isFull ? 'cards.members.fullHint' : 'cards.members.capacityHint')}
      </Text>
      {children}
    </Card>
  );
}
