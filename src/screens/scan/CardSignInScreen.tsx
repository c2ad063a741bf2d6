import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/common/EmptyState';
import {LoadingIndicator} from '../../components/common/LoadingIndicator';
import {PageContainer} from '../../components/common/PageContainer';
import {ScanPage} from '../../components/scan/ScanPage';
import {useCardSignIn} from '../../hooks/useCardSignIn';
import {useErrorText} from '../../hooks/useErrorText';
import {openHome} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useLinkToken} from '../../navigation/useLinkToken';
import {hasErrorCode} from '../../utils/ApiError';
import {useSession} from '../../context/SessionContext';

export default function CardSignInScreen(
  props: ScreenProps<'CardSignIn'>,
): ReactElement {
  const {navigation} = props;
  const {t} = useTranslation();
  const {serverUrl} = useSession();
  const getErrorText = useErrorText();
  const token = useLinkToken(props);
  const {mutate, error} = useCardSignIn();

  function signIn(cardToken: string): void {
    mutate(cardToken, {
      onSuccess(result) {
        // A new session resets the navigator by itself.
        if (result !== 'signedIn') {
          openHome();
        }
      },
    });
  }

  const handleLinkToken = useEffectEvent(signIn);
  useEffect(() => {
    if (token && serverUrl) {
      handleLinkToken(token);
    }
  }, [token, serverUrl]);

  if (!token || !serverUrl) {
    return <ScanPage instruction={t('scan.instructions.card')} />;
  }
  return (
    <PageContainer centered>
      {error ? (
        <EmptyState
          icon="badge"
          tone="error"
          title={t('scan.cardFailed')}
          message={getErrorText(error)}
          action={{
            title: t('scan.scanAnotherCard'),
            onPress: () => navigation.replace('CardSignIn'),
          }}>
          {!hasErrorCode(error, 'invalid_card') && (
            <Button
              title={t('common.retry')}
              variant="outlined"
              onPress={() => signIn(token)}
            />
          )}
        </EmptyState>
      ) : (
        <LoadingIndicator />
      )}
    </PageContainer>
  );
}
