import type {ServiceContext} from '../../core/context';
import {incrementCounter, replaceFolderId} from './itemGroupQueries';

export function adjustLikeCounts(
  {db}: ServiceContext,
  itemIds: string[],
  increment: 1 | -1,
): Promise<void> {
  return incrementCounter(db, itemIds, 'likeCount', increment);
}

/** Moves archived items too. A null targetFolderId is the top level. */
export function moveFolderItems(
  {db}: ServiceContext,
  sourceFolderId: string,
  targetFolderId: string | null,
): Promise<void> {
  return replaceFolderId(db, sourceFolderId, targetFolderId);
}
