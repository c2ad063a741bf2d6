import type {Group, Item} from '@lendcrate/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CLEARED_FILTERS, useItemFilters} from '../../../hooks/useItemFilters';
import {useCreateItem, useUpdateItem} from '../../../hooks/useItemMutations';
import {useZodForm, type ZodForm} from '../../../hooks/useZodForm';
import {navigationRef, openHome} from '../../../navigation/navigationRef';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useToast} from '../../common/ToastProvider';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useConflictConfirmation} from '../../loans/useConflictConfirmation';
import {
  buildItemFormValues,
  createItemFormSchema,
  selectChangedFields,
  type ItemFormOutput,
  type ItemFormValues,
} from './itemFormSchema';

export interface ItemEditorOptions {
  ownerGroup: Group;
  /** Undefined creates an item. */
  item?: Item;
  /** A scanned ISBN for the new item. */
  initialIsbn?: string;
}

interface ItemEditor extends ZodForm<ItemFormValues, ItemFormOutput> {
  /** Leaves without asking about unsaved changes. */
  closeEditor: (destination?: 'previous' | 'home') => void;
  /** Leaves, asking first when there are unsaved changes. */
  cancelEditing: () => void;
}

export function useItemEditor({
  ownerGroup,
  item,
  initialIsbn,
}: ItemEditorOptions): ItemEditor {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const sendWithConfirmation = useConflictConfirmation();
  const {updateFilters} = useItemFilters(ownerGroup.id);
  const schema = useMemo(
    () => createItemFormSchema(ownerGroup.currency),
    [ownerGroup.currency],
  );
  const values = buildItemFormValues(ownerGroup, item);
  const itemForm = useZodForm({
    schema,
    // A refetched item replaces the cached one in every field that was not edited.
    values: item ? values : {...values, isbn: initialIsbn ?? ''},
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    onSubmit: output =>
      item ? saveChanges(item, output) : saveNewItem(output),
  });
  // keepDirtyValues requires this subscription to dirtyFields.
  const allowLeaving = useDiscardGuard(
    Object.keys(itemForm.form.formState.dirtyFields).length > 0,
  );

  function cancelEditing(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      openHome(ownerGroup.id);
    }
  }

  function closeEditor(destination: 'previous' | 'home' = 'previous'): void {
    allowLeaving();
    if (destination === 'home') {
      openHome();
    } else {
      cancelEditing();
    }
  }

  async function saveNewItem(output: ItemFormOutput): Promise<void> {
    const {id: itemId} = await createItem.mutateAsync(output);
    updateFilters(CLEARED_FILTERS);
    showToast(t('items.editor.created'), 'success', {
      title: t('items.editor.openCreated'),
      onPress: () =>
        navigationRef.navigate('ItemDetail', {itemId, groupId: ownerGroup.id}),
    });
    closeEditor();
  }

  async function saveChanges(
    savedItem: Item,
    output: ItemFormOutput,
  ): Promise<void> {
    const changes = selectChangedFields(savedItem, output);
    const result = await sendWithConfirmation(
      confirmConflicts =>
        updateItem.mutateAsync({
          ...changes,
          itemId: savedItem.id,
          confirmConflicts,
        }),
      t('items.editor.saveAnyway'),
    );
    if (result) {
      showToast(t('common.saved'));
      closeEditor();
    }
  }

  return {...itemForm, closeEditor, cancelEditing};
}
