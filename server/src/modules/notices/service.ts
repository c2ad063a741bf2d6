import {randomUUID} from 'node:crypto';
import {
  requireFound,
  type GroupAction,
  type Notice,
  type NoticeInput,
  type NoticeUpdate,
  type Page,
  type PageQuery,
} from '@lendcrate/domain';
import {requireGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {lockGroup} from '../groups/groupRowService';
import * as queries from './queries';
import type {NoticeRow} from './tables';

function convertNotice(row: NoticeRow): Notice {
  return {...row, createdAt: row.createdAt.toISOString()};
}

async function requireNotice(
  {db}: ServiceContext,
  caller: Caller,
  noticeId: string,
  action: GroupAction,
): Promise<NoticeRow> {
  const notice = requireFound(
    await queries.selectNotice(db, noticeId),
    `noticeId ${noticeId}`,
  );
  requireGroupPermission(caller, notice.groupId, action);
  return notice;
}

export async function listNotices(
  {db}: ServiceContext,
  groupId: string,
  query: PageQuery,
): Promise<Page<Notice>> {
  const rows = await queries.selectNoticePage(db, groupId, query);
  return buildPage(rows, query.limit, queries.getNoticeSortKeys, convertNotice);
}

export async function getNotice(
  context: ServiceContext,
  caller: Caller,
  noticeId: string,
): Promise<Notice> {
  return convertNotice(
    await requireNotice(context, caller, noticeId, 'viewGroup'),
  );
}

export async function createNotice(
  context: ServiceContext,
  groupId: string,
  input: NoticeInput,
): Promise<Notice> {
  await lockGroup(context, groupId, 'key share');
  const notice = {
    id: randomUUID(),
    groupId,
    ...input,
    createdAt: context.clock.now(),
  };
  await queries.insertNotice(context.db, notice);
  return convertNotice(notice);
}

export async function updateNotice(
  context: ServiceContext,
  caller: Caller,
  noticeId: string,
  update: NoticeUpdate,
): Promise<Notice> {
  const notice = await requireNotice(
    context,
    caller,
    noticeId,
    'manageNotices',
  );
  if (Object.keys(update).length > 0) {
    await queries.updateNotice(context.db, noticeId, update);
  }
  return convertNotice({...notice, ...update});
}

export async function deleteNotice(
  context: ServiceContext,
  caller: Caller,
  noticeId: string,
): Promise<void> {
  await requireNotice(context, caller, noticeId, 'manageNotices');
  await queries.deleteNotices(context.db, 'id', noticeId);
}
