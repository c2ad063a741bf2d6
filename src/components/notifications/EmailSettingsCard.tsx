import {
  EMAIL_CATEGORIES,
  hasPermission,
  type EmailCategory,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useEmailSettings} from '../../hooks/useEmailSettings';
import {useGroups} from '../../hooks/useGroups';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import {EmailSwitch} from './EmailSwitch';

const ADMIN_CATEGORIES: EmailCategory[] = ['newReservations', 'adminTasks'];

export function EmailSettingsCard(): ReactElement {
  const {t} = useTranslation();
  const query = useEmailSettings();
  const isAdmin = useGroups().data?.some(group =>
    hasPermission(group.role, 'manageLoans'),
  );
  const categories = EMAIL_CATEGORIES.filter(
    category => isAdmin || !ADMIN_CATEGORIES.includes(category),
  );
  return (
    <Card title={t('notifications.emailTitle')}>
      <QueryState query={query} compact>
        {settings => (
          <View>
            {categories.map(category => (
              <EmailSwitch
                key={category}
                category={category}
                isEnabled={settings[category]}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Card>
  );
}
