import type {Group} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveGroup} from '../../context/ActiveGroupContext';
import {useSession} from '../../context/SessionContext';
import {openHome} from '../../navigation/navigationRef';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Avatar} from '../common/Avatar';
import {BorderedRow} from '../common/BorderedRow';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';

/** The groups to open, and the ways to get another one. */
export function GroupChoices({groups}: {groups: Group[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isCardSession} = useSession();
  const {activeGroup} = useActiveGroup();

  const actions = (
    <ButtonRow>
      <Button
        icon="add"
        title={t('groups.titles.CreateGroup')}
        onPress={() => navigation.navigate('CreateGroup')}
      />
      <Button
        variant="outlined"
        icon="qr-code"
        title={t('groups.picker.join')}
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </ButtonRow>
  );

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="groups"
        title={t('groups.picker.emptyTitle')}
        message={t('groups.picker.explanation')}>
        {actions}
      </EmptyState>
    );
  }
  return (
    <>
      {groups.map(group => (
        <BorderedRow
          key={group.id}
          leading={<Avatar name={group.name} />}
          title={group.name}
          subtitle={t('groups.membership', {
            role: t(`groups.roles.${group.role}`),
            count: group.memberCount,
          })}
          selected={group.id === activeGroup?.id}
          trailing={group.id === activeGroup?.id && <Icon name="check" />}
          onPress={() => openHome(group.id)}
        />
      ))}
      {!isCardSession && (
        <Card title={t('groups.picker.anotherGroup')}>
          <Text color="secondaryText">{t('groups.picker.explanation')}</Text>
          {actions}
        </Card>
      )}
    </>
  );
}
