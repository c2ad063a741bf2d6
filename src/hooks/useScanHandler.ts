import {parseScannedCode, type AppCode} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/common/ConfirmProvider';
import {useSession} from '../context/SessionContext';
import type {scan} from '../i18n/en/scan';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {fetchInvitationPreview} from '../services/invitationsApi';
import {fetchItemByIsbn} from '../services/itemsApi';
import {hasErrorCode} from '../utils/ApiError';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {useConnectServer} from './useAuth';
import {useCardSignIn} from './useCardSignIn';
import {useGroups} from './useGroups';

/** Why a code opened nothing, with the values for its message. */
export interface ScanRefusal {
  reason: keyof typeof scan.refusals;
  isbn?: string;
  serverUrl?: string;
}

async function isInvitationToken(token: string): Promise<boolean> {
  try {
    await fetchInvitationPreview(token);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_invitation')) {
      return false;
    }
    throw error;
  }
}

/**
 * Acts on scanned or typed text; a barcode is looked up in groupId. Codes are
 * sent to the configured server only, never to the host in a scanned link.
 */
export function useScanHandler(
  groupId: string | undefined,
): ApiMutation<ScanRefusal | null, string> {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {profile, serverUrl} = useSession();
  const connection = useConnectServer();
  const {refetch: refetchGroups} = useGroups();
  const cardSignIn = useCardSignIn();

  async function openBook(isbn: string): Promise<ScanRefusal | null> {
    // A book can be scanned right after a card, before the session's groups have loaded.
    const bookGroupId =
      groupId ??
      (profile && (await refetchGroups({cancelRefetch: false})).data?.[0]?.id);
    if (!profile || !bookGroupId) {
      return {reason: profile ? 'groupRequired' : 'signInRequired'};
    }
    const item = await fetchItemByIsbn(bookGroupId, isbn);
    if (!item) {
      return {reason: 'bookNotFound', isbn};
    }
    navigation.navigate('ItemCode', {qrCode: item.qrCode});
    return null;
  }

  async function signInWithCard(scanned: AppCode): Promise<ScanRefusal | null> {
    try {
      const result = await cardSignIn.mutateAsync(scanned.code);
      return result === 'alreadySignedIn' ? {reason: result} : null;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_card')) {
        if (scanned.kind === 'token') {
          return {reason: profile?.userId ? 'unknownToken' : 'invalidToken'};
        }
        if (serverUrl && scanned.serverUrl && scanned.serverUrl !== serverUrl) {
          return {reason: 'otherServer', serverUrl: scanned.serverUrl};
        }
      }
      throw error;
    }
  }

  async function openAppCode(scanned: AppCode): Promise<ScanRefusal | null> {
    const {kind, code} = scanned;
    if (kind === 'item') {
      navigation.navigate('ItemCode', {qrCode: code});
      return null;
    }
    if (
      kind === 'invitation' ||
      (kind === 'token' && profile?.userId && (await isInvitationToken(code)))
    ) {
      navigation.navigate('JoinGroup', {token: code});
      return null;
    }
    return signInWithCard(scanned);
  }

  async function offerScannedServer(
    scanned: AppCode,
  ): Promise<ScanRefusal | null> {
    const scannedUrl = scanned.serverUrl;
    if (!scannedUrl) {
      return {reason: 'serverRequired'};
    }
    const isConfirmed = await confirm({
      title: t('scan.useServer.title'),
      message: t('scan.useServer.message', {serverUrl: scannedUrl}),
      confirmLabel: t('scan.useServer.confirm'),
    });
    if (!isConfirmed) {
      return null;
    }
    try {
      await connection.mutateAsync(scannedUrl);
    } catch {
      return {reason: 'serverUnreachable', serverUrl: scannedUrl};
    }
    return openAppCode(scanned);
  }

  async function handleText(text: string): Promise<ScanRefusal | null> {
    const scanned = parseScannedCode(text);
    switch (scanned.kind) {
      case 'unknown':
      case 'productBarcode':
        return {reason: scanned.kind};
      case 'isbn':
        return openBook(scanned.isbn);
      default:
        return serverUrl ? openAppCode(scanned) : offerScannedServer(scanned);
    }
  }

  return useApiMutation({mutationFn: handleText});
}
