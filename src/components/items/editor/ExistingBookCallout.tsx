import type {Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddItemCopy} from '../../../hooks/useItemMutations';
import {Button} from '../../common/Button';
import {Callout} from '../../common/Callout';
import {InlineError} from '../../common/InlineError';
import {useToast} from '../../common/ToastProvider';

export function ExistingBookCallout({
  item,
  onCopyAdded,
}: {
  item: Item;
  onCopyAdded: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const addItemCopy = useAddItemCopy();

  function handleAddCopy(): void {
    addItemCopy.mutate(item.id, {
      onSuccess({stock}) {
        showToast(t('items.book.copyAdded', {stock}));
        onCopyAdded();
      },
    });
  }

  if (!item.canEdit) {
    return (
      <Callout
        icon="menu-book"
        message={t('items.book.existsShared', {name: item.name})}
      />
    );
  }
  return (
    <Callout
      icon="menu-book"
      message={t('items.book.exists', {name: item.name, count: item.stock})}>
      <InlineError error={addItemCopy.error} />
      <Button
        compact
        icon="add"
        title={t('items.book.addCopy')}
        loading={addItemCopy.isPending}
        onPress={handleAddCopy}
      />
    </Callout>
  );
}
