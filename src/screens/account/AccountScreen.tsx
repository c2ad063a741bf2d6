import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MembershipsCard} from '../../components/account/MembershipsCard';
import {NameDialog} from '../../components/account/NameDialog';
import {PreferencesCard} from '../../components/account/PreferencesCard';
import {SignOutCard} from '../../components/account/SignOutCard';
import {ProfileCard} from '../../components/app/ProfileCard';
import {IconButton} from '../../components/common/IconButton';
import {PageContainer} from '../../components/common/PageContainer';
import {EmailSettingsCard} from '../../components/notifications/EmailSettingsCard';
import {CalendarFeedCard} from '../../components/reports/CalendarFeedCard';
import {useSession} from '../../context/SessionContext';

export default function AccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {profile, isCardSession} = useSession();
  const [isEditingName, setIsEditingName] = useState(false);
  const displayName = profile?.displayName ?? '';

  return (
    <PageContainer>
      <ProfileCard
        name={displayName}
        detail={profile?.email ?? t('scan.titles.CardSignIn')}
        action={
          !isCardSession && (
            <IconButton
              icon="edit"
              label={t('account.changeName')}
              onPress={() => setIsEditingName(true)}
            />
          )
        }
      />
      <PreferencesCard />
      {!isCardSession && (
        <>
          <EmailSettingsCard />
          <CalendarFeedCard />
          <MembershipsCard />
        </>
      )}
      <SignOutCard />
      {isEditingName && (
        <NameDialog
          displayName={displayName}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </PageContainer>
  );
}
