import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {InvitationForm} from '../../components/members/InvitationForm';
import {InvitationPrompt} from '../../components/members/InvitationPrompt';
import {useSession} from '../../context/SessionContext';
import {openHome} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useLinkToken} from '../../navigation/useLinkToken';

export default function JoinGroupScreen(
  props: ScreenProps<'JoinGroup'>,
): ReactElement {
  const {t} = useTranslation();
  const {isCardSession} = useSession();
  const token = useLinkToken(props);

  if (isCardSession) {
    return (
      <PageContainer centered>
        <EmptyState
          icon="badge"
          title={t('cards.join.accountRequired.title')}
          message={t('cards.join.accountRequired.message')}
          action={{title: t('app.goHome'), onPress: () => openHome()}}
        />
      </PageContainer>
    );
  }
  return (
    <PageContainer centered={Boolean(token)}>
      {token ? (
        <InvitationPrompt key={token} token={token} />
      ) : (
        <InvitationForm />
      )}
    </PageContainer>
  );
}
