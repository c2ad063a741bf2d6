import type {Member} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRemoveMember} from '../../hooks/useMembers';
import {BorderedRow} from '../common/BorderedRow';
import {useConfirm} from '../common/ConfirmProvider';
import {IconButton} from '../common/IconButton';

interface CardRowProps {
  card: Member;
  onShow: () => void;
  onRename: () => void;
}

export function CardRow({card, onShow, onRename}: CardRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatInstantDate} = useFormatters();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const removal = useRemoveMember();
  const name = card.displayName;

  function confirmRevocation(): void {
    void confirm({
      title: t('cards.card.revoke.title', {name}),
      message: t('cards.card.revoke.message'),
      confirmLabel: t('cards.card.revoke.confirm'),
      destructive: true,
      onConfirm: () => removal.mutateAsync(card.id),
    });
  }

  return (
    <BorderedRow
      title={name}
      subtitle={t('cards.card.issuedOn', {
        date: formatInstantDate(card.createdAt),
      })}
      trailing={
        <>
          <IconButton
            icon="qr-code"
            label={t('cards.card.show', {name})}
            disabled={!isOnline}
            onPress={onShow}
          />
          <IconButton
            icon="edit"
            label={t('cards.card.rename', {name})}
            disabled={!isOnline}
            onPress={onRename}
          />
          <IconButton
            icon="delete"
            color="error"
            label={t('cards.card.revoke.action', {name})}
            disabled={!isOnline}
            onPress={confirmRevocation}
          />
        </>
      }
    />
  );
}
