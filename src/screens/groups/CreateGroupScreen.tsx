import {CURRENCIES, type GroupInput} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../components/app/SubmitButton';
import {Card} from '../../components/common/Card';
import {PageContainer} from '../../components/common/PageContainer';
import {Text} from '../../components/common/Text';
import {GroupFields} from '../../components/groups/GroupFields';
import {groupFormSchema} from '../../components/groups/groupFormSchema';
import {usePlatform} from '../../context/PlatformContext';
import {useDiscardGuard} from '../../components/common/useDiscardGuard';
import {useCreateGroup} from '../../hooks/useGroups';
import {useZodForm} from '../../hooks/useZodForm';
import {openHome} from '../../navigation/navigationRef';

export default function CreateGroupScreen(): ReactElement {
  const {t} = useTranslation();
  const {timeZone, currency} = usePlatform().getDeviceLocale();
  const createGroup = useCreateGroup();
  const groupForm = useZodForm<GroupInput, GroupInput>({
    schema: groupFormSchema,
    defaultValues: {
      name: '',
      timeZone,
      currency: CURRENCIES.includes(currency) ? currency : '',
      userReturnDefault: true,
    },
    onSubmit: saveGroup,
  });
  const disableDiscardGuard = useDiscardGuard(groupForm.form.formState.isDirty);

  async function saveGroup(values: GroupInput): Promise<void> {
    const group = await createGroup.mutateAsync(values);
    disableDiscardGuard();
    openHome(group.id);
  }

  return (
    <PageContainer>
      <Card>
        <Text color="secondaryText">{t('groups.create.introduction')}</Text>
        <GroupFields control={groupForm.control} onSubmit={groupForm.submit} />
        <SubmitButton title={t('groups.titles.CreateGroup')} form={groupForm} />
      </Card>
    </PageContainer>
  );
}
