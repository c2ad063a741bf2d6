import {type Group, type GroupInput} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {useUpdateGroup} from '../../hooks/useGroups';
import {useZodForm} from '../../hooks/useZodForm';
import {SubmitButton} from '../app/SubmitButton';
import {Card} from '../common/Card';
import {useToast} from '../common/ToastProvider';
import {GroupFields} from './GroupFields';
import {groupFormSchema} from './groupFormSchema';

function pickSettings({
  name,
  timeZone,
  currency,
  userReturnDefault,
}: Group): GroupInput {
  return {name, timeZone, currency, userReturnDefault};
}

interface GroupSettingsFormProps {
  group: Group;
  /** Unsaved changes to a group that is being deleted need no confirmation. */
  isDeleting: boolean;
}

export function GroupSettingsForm({
  group,
  isDeleting,
}: GroupSettingsFormProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const updateGroup = useUpdateGroup(group.id);
  const settingsForm = useZodForm<GroupInput, GroupInput>({
    schema: groupFormSchema,
    // A refetch updates the fields that the user has not edited.
    values: pickSettings(group),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    onSubmit: saveSettings,
  });
  useDiscardGuard(settingsForm.form.formState.isDirty && !isDeleting);

  async function saveSettings(values: GroupInput): Promise<void> {
    const saved = await updateGroup.mutateAsync(values);
    settingsForm.form.reset(pickSettings(saved), {keepDirtyValues: false});
    showToast(t('common.saved'));
  }

  return (
    <Card title={t('groups.settings.general')}>
      <GroupFields
        control={settingsForm.control}
        onSubmit={settingsForm.submit}
      />
      <SubmitButton title={t('common.save')} form={settingsForm} />
    </Card>
  );
}
