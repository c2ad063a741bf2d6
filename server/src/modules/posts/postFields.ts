import type {Post} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';

/** A comment, review or message row that was selected with its author's name. */
export type WithAuthorName<Row> = Row & {authorName: string};

interface PostRow {
  id: string;
  authorId: string;
  createdAt: Date;
}

export function convertPostFields(
  row: WithAuthorName<PostRow>,
  caller: Caller,
): Post {
  return {
    id: row.id,
    authorName: row.authorName,
    isOwn: row.authorId === caller.actorId,
    createdAt: row.createdAt.toISOString(),
  };
}

export function getPostSortKeys({createdAt, id}: PostRow): unknown[] {
  return [createdAt, id];
}
