import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {SupportForm} from '../../components/community/SupportForm';
import {useSession} from '../../context/SessionContext';
import {useCreateSupportTicket} from '../../hooks/useSupport';
import type {ScreenProps} from '../../navigation/types';

export default function SupportScreen({
  navigation,
}: ScreenProps<'Support'>): ReactElement {
  const {t} = useTranslation();
  const email = useSession().profile?.email ?? null;
  const createTicket = useCreateSupportTicket();

  return (
    <PageContainer>
      {createTicket.isSuccess ? (
        <EmptyState
          tone="success"
          icon="mark-email-read"
          title={t('community.support.sentTitle')}
          message={
            email
              ? t('community.support.replyByEmail', {email})
              : t('community.support.sentMessage')
          }
          action={{title: t('common.done'), onPress: navigation.goBack}}
        />
      ) : (
        <SupportForm
          email={email}
          onSubmit={createTicket.mutateAsync}
          onCancel={navigation.goBack}
        />
      )}
    </PageContainer>
  );
}
