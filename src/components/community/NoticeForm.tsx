import {noticeInputSchema, type Notice} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCreateNotice, useUpdateNotice} from '../../hooks/useNotices';
import {useZodForm} from '../../hooks/useZodForm';
import {Card} from '../common/Card';
import {FormSwitchField} from '../common/FormSwitchField';
import {FormTextField} from '../common/FormTextField';
import {useToast} from '../common/ToastProvider';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {FormActions} from '../forms/FormActions';

interface NoticeFormProps {
  groupId: string;
  /** The notice to edit; undefined for a new one. */
  notice?: Notice;
  onClose: () => void;
}

export function NoticeForm({
  groupId,
  notice,
  onClose,
}: NoticeFormProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const createNotice = useCreateNotice(groupId);
  const updateNotice = useUpdateNotice();
  const {title = '', body = '', pinned = false} = notice ?? {};
  const zodForm = useZodForm({
    schema: noticeInputSchema,
    defaultValues: {title, body, pinned},
    async onSubmit(input) {
      await (notice
        ? updateNotice.mutateAsync({id: notice.id, ...input})
        : createNotice.mutateAsync(input));
      showToast(
        t(notice ? 'common.saved' : 'community.notices.posted'),
        'success',
      );
      allowLeaving();
      onClose();
    },
  });
  const {form, control} = zodForm;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  return (
    <Card>
      <FormTextField
        control={control}
        name="title"
        label={t('community.notices.title')}
        icon="campaign"
      />
      <FormTextField
        control={control}
        name="body"
        label={t('community.notices.body')}
        multiline
        numberOfLines={6}
      />
      <FormSwitchField
        control={control}
        name="pinned"
        label={t('community.notices.pin')}
        hint={t('community.notices.pinHint')}
      />
      <FormActions
        form={zodForm}
        saveTitle={notice ? undefined : t('community.notices.post')}
        isSaveDisabled={!isOnline}
        onCancel={onClose}
      />
    </Card>
  );
}
