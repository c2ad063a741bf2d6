import type {Notice} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDeleteNotice, useUpdateNotice} from '../../hooks/useNotices';
import {BorderedRow} from '../common/BorderedRow';
import {useConfirm} from '../common/ConfirmProvider';
import {IconButton} from '../common/IconButton';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';

interface NoticeRowProps {
  notice: Notice;
  onEdit: () => void;
}

/** A notice with an admin's pin, edit and delete buttons. */
export function NoticeRow({notice, onEdit}: NoticeRowProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const {formatInstantDate} = useFormatters();
  const updateNotice = useUpdateNotice();
  const deleteNotice = useDeleteNotice();
  const {id, title, body, pinned} = notice;
  const date = formatInstantDate(notice.createdAt);

  function confirmDeletion(): void {
    void confirm({
      title: t('community.notices.deleteTitle'),
      message: t('community.notices.deleteMessage', {title}),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => deleteNotice.mutateAsync(id),
    });
  }

  return (
    <BorderedRow
      title={title}
      subtitle={pinned ? `${t('community.notices.pinned')} · ${date}` : date}
      selected={pinned}
      trailing={
        <>
          <IconButton
            icon="push-pin"
            color={pinned ? 'primary' : 'secondaryText'}
            label={t(
              pinned
                ? 'community.notices.unpinNamed'
                : 'community.notices.pinNamed',
              {title},
            )}
            disabled={!isOnline || updateNotice.isPending}
            onPress={() => updateNotice.mutate({id, pinned: !pinned})}
          />
          <IconButton
            icon="edit"
            label={t('community.notices.editNamed', {title})}
            disabled={!isOnline}
            onPress={onEdit}
          />
          <IconButton
            icon="delete"
            color="error"
            label={t('community.notices.deleteNamed', {title})}
            disabled={!isOnline}
            onPress={confirmDeletion}
          />
        </>
      }>
      {updateNotice.error ? (
        <InlineError error={updateNotice.error} />
      ) : (
        body && <Text numberOfLines={3}>{body}</Text>
      )}
    </BorderedRow>
  );
}
