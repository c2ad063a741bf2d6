import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/common/ConfirmProvider';
import {useSession} from '../context/SessionContext';
import {
  fetchCardLabel,
  isCurrentCard,
  startCardSession,
} from '../services/cardSession';
import {useApiMutation, type ApiMutation} from './useApiMutation';

type CardSignInResult = 'signedIn' | 'alreadySignedIn' | 'declined';

/** The variable is the card token. Asks before it replaces an account's session. */
export function useCardSignIn(): ApiMutation<CardSignInResult, string> {
  const {t} = useTranslation();
  const {profile} = useSession();
  const confirm = useConfirm();

  async function signIn(cardToken: string): Promise<CardSignInResult> {
    if (isCurrentCard(cardToken)) {
      return 'alreadySignedIn';
    }
    const isConfirmed =
      !profile?.userId ||
      (await confirm({
        title: t('scan.switchToCard.title', {
          name: await fetchCardLabel(cardToken),
        }),
        message: t('scan.switchToCard.message', {name: profile.displayName}),
        confirmLabel: t('scan.switchToCard.confirm'),
      }));
    if (!isConfirmed) {
      return 'declined';
    }
    await startCardSession(cardToken);
    return 'signedIn';
  }

  return useApiMutation({mutationFn: signIn});
}
