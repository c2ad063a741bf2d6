import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../context/PlatformContext';
import {Card} from '../../common/Card';
import {FormTextField} from '../../common/FormTextField';
import {PageContainer} from '../../common/PageContainer';
import {ImageField} from '../../images/ImageField';
import {FormActions} from '../../forms/FormActions';
import {ArchiveItemButton} from './ArchiveItemButton';
import {BlockedDatesCard} from './BlockedDatesCard';
import {FieldRow} from './FieldRow';
import {HashtagsField} from './HashtagsField';
import {IsbnField} from './IsbnField';
import {ItemFolderField} from './ItemFolderField';
import {LendingRulesCard} from './LendingRulesCard';
import {TargetGroupsCard} from './TargetGroupsCard';
import {useItemEditor, type ItemEditorOptions} from './useItemEditor';

export function ItemEditorForm(options: ItemEditorOptions): ReactElement {
  const {t} = useTranslation();
  const {ownerGroup, item} = options;
  const editor = useItemEditor(options);
  const {form, control, closeEditor} = editor;
  const photo = useController({control, name: 'photoUrl'});
  const [isUploading, setIsUploading] = useState(false);
  // An on-screen keyboard's return key only closes it.
  const onSubmitEditing =
    usePlatform().hasPhysicalKeyboard && !isUploading
      ? editor.submit
      : undefined;

  return (
    <PageContainer
      footer={
        <FormActions
          form={editor}
          isSaveDisabled={isUploading}
          onCancel={editor.cancelEditing}
        />
      }>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('items.fields.name')}
          icon="inventory-2"
          onSubmitEditing={onSubmitEditing}
          hint={item ? undefined : t('items.editor.nameHint')}
        />
        <IsbnField
          form={form}
          groupId={ownerGroup.id}
          item={item}
          onCopyAdded={closeEditor}
        />
        <FieldRow>
          <FormTextField
            control={control}
            name="author"
            label={t('items.fields.author')}
            autoCapitalize="words"
            onSubmitEditing={onSubmitEditing}
          />
          <FormTextField
            control={control}
            name="publisher"
            label={t('items.fields.publisher')}
            autoCapitalize="words"
            onSubmitEditing={onSubmitEditing}
          />
        </FieldRow>
        <ImageField
          label={t('items.fields.photo')}
          purpose="item"
          maxCount={1}
          urls={photo.field.value ? [photo.field.value] : []}
          onChange={urls => photo.field.onChange(urls[0] ?? null)}
          onUploadingChange={setIsUploading}
          error={photo.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('items.fields.description')}
          multiline
        />
        <HashtagsField form={form} groupId={ownerGroup.id} />
        <ItemFolderField control={control} groupId={ownerGroup.id} />
      </Card>
      <LendingRulesCard
        onSubmitEditing={onSubmitEditing}
        control={control}
        ownerGroup={ownerGroup}
      />
      <BlockedDatesCard control={control} groupId={ownerGroup.id} />
      <TargetGroupsCard control={control} ownerGroup={ownerGroup} item={item} />
      {item && item.archivedAt === null && (
        <ArchiveItemButton item={item} onArchived={() => closeEditor('home')} />
      )}
    </PageContainer>
  );
}
