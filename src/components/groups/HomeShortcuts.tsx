import {hasPermission} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroup} from '../../hooks/useGroups';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {ChipStrip} from '../common/ChipStrip';
import {Pill} from '../common/Pill';
import {MyLoansPill} from '../loans/MyLoansPill';
import {ManagePill} from './ManagePill';

/** groupId is undefined in the group picker. */
export function HomeShortcuts({groupId}: {groupId?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const group = useGroup(groupId);
  return (
    <ChipStrip>
      <Pill
        icon="qr-code-scanner"
        title={t('scan.titles.Scan')}
        onPress={() => navigation.navigate('Scan', {groupId})}
      />
      <MyLoansPill />
      {group && hasPermission(group.role, 'manageGroup') && (
        <ManagePill groupId={group.id} />
      )}
    </ChipStrip>
  );
}
