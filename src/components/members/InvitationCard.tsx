import type {Invitation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useRevokeInvitation} from '../../hooks/useInvitations';
import {useIsOnline} from '../../hooks/useIsOnline';
import {QrCodeFigure} from '../cards/QrCodeFigure';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {useConfirm} from '../common/ConfirmProvider';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';

interface InvitationCardProps {
  invitation: Invitation;
  groupName: string;
}

export function InvitationCard({
  invitation,
  groupName,
}: InvitationCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatInstantDate} = useFormatters();
  const {clipboard, linkSharer} = usePlatform();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const revocation = useRevokeInvitation();
  const {id, url, token, expiresAt} = invitation;

  const showFailure = (): void =>
    showToast(t('cards.invitations.shareFailed'), 'error');

  function copyLink(): void {
    clipboard
      .copyText(url)
      .then(() => showToast(t('cards.invitations.copied')), showFailure);
  }

  function shareLink(): void {
    linkSharer
      .shareLink({title: t('cards.invitations.shareTitle', {groupName}), url})
      .catch(showFailure);
  }

  function confirmRevocation(): void {
    void confirm({
      title: t('cards.invitations.revoke.title'),
      message: t('cards.invitations.revoke.message'),
      confirmLabel: t('cards.invitations.revoke.confirm'),
      destructive: true,
      onConfirm: () => revocation.mutateAsync(id),
    });
  }

  return (
    <Card
      title={t('cards.invitations.validUntil', {
        date: formatInstantDate(expiresAt),
      })}
      action={
        <Button
          title={t('cards.invitations.revoke.action')}
          variant="text"
          destructive
          compact
          disabled={!isOnline}
          onPress={confirmRevocation}
        />
      }>
      <QrCodeFigure
        url={url}
        code={token}
        label={t('cards.invitations.qrCode')}
      />
      <Text variant="caption" centered selectable>
        {url}
      </Text>
      <ButtonRow>
        <Button
          title={t('cards.invitations.copy')}
          icon="content-copy"
          variant="outlined"
          onPress={copyLink}
        />
        {linkSharer.canShare && (
          <Button
            title={t('cards.invitations.share')}
            icon="share"
            onPress={shareLink}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
