import type {Item, ItemInput, ItemUpdate} from '@lendcrate/domain';
import {useQueryClient} from '@tanstack/react-query';
import {
  addItemCopy,
  archiveItem,
  createItem,
  restoreItem,
  setItemFolder,
  setItemLiked,
  unshareItem,
  updateItem,
} from '../services/itemsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {getItemQueryKey, itemsQueryKey} from './useItems';
import {loanQueryKeys} from './useReservations';

/** Caches the saved item, so that Item detail shows it before the refetch. */
function useItemSave<Variables>(
  mutationFn: (variables: Variables) => Promise<Item>,
): ApiMutation<Item, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: loanQueryKeys,
    onSuccess: item => queryClient.setQueryData(getItemQueryKey(item.id), item),
  });
}

export function useCreateItem(): ApiMutation<Item, ItemInput> {
  return useItemSave(createItem);
}

export function useUpdateItem(): ApiMutation<
  Item,
  ItemUpdate & {itemId: string}
> {
  return useItemSave(({itemId, ...update}) => updateItem(itemId, update));
}

export function useAddItemCopy(): ApiMutation<Item, string> {
  return useItemSave(addItemCopy);
}

export function useRestoreItem(): ApiMutation<Item, string> {
  return useItemSave(restoreItem);
}

export function useArchiveItem(): ApiMutation<void, string> {
  return useApiMutation({mutationFn: archiveItem, invalidates: loanQueryKeys});
}

/** The variable is the folder's id. */
export function useSetItemFolder(
  itemId: string,
  groupId: string,
): ApiMutation<void, string | null> {
  return useApiMutation({
    mutationFn: folderId => setItemFolder(itemId, groupId, folderId),
    invalidates: [itemsQueryKey],
  });
}

export function useUnshareItem(
  itemId: string,
  groupId: string,
): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () => unshareItem(itemId, groupId),
    invalidates: loanQueryKeys,
  });
}

/** Updates the cached item optimistically. Requests for one item are sent in order. */
export function useSetItemLiked(itemId: string): ApiMutation<void, boolean> {
  const queryClient = useQueryClient();
  const queryKey = getItemQueryKey(itemId);

  function cacheLike(isLiked: boolean): void {
    queryClient.setQueriesData<Item>({queryKey}, item =>
      item && item.isLiked !== isLiked
        ? {...item, isLiked, likeCount: item.likeCount + (isLiked ? 1 : -1)}
        : item,
    );
  }

  return useApiMutation({
    mutationFn: (isLiked: boolean) => setItemLiked(itemId, isLiked),
    scope: {id: `like ${itemId}`},
    invalidates: [[...itemsQueryKey, 'list']],
    async onMutate(isLiked) {
      await queryClient.cancelQueries({queryKey});
      cacheLike(isLiked);
    },
    onError: (_error, isLiked) => cacheLike(!isLiked),
  });
}
