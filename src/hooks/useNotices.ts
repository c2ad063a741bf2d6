import type {Notice, NoticeInput, NoticeUpdate} from '@lendcrate/domain';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createNotice,
  deleteNotice,
  fetchNotice,
  fetchNotices,
  updateNotice,
} from '../services/noticesApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

const noticeListsQueryKey = ['notices', 'lists'] as const;
const invalidates = [noticeListsQueryKey];

/** Home stays mounted, so nothing else would bring in a new notice. */
const REFETCH_INTERVAL_MS = 120_000;

/** Pinned first, then newest first. */
export function useNotices(groupId: string): PagedQuery<Notice> {
  return usePagedQuery({
    queryKey: [...noticeListsQueryKey, groupId],
    fetchPage: (cursor, signal) => fetchNotices(groupId, cursor, signal),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Never cached, so that an edit cannot start from outdated text. Disabled without noticeId. */
export function useNotice(
  noticeId: string | undefined,
): UseQueryResult<Notice> {
  return useQuery({
    queryKey: ['notices', 'detail', noticeId],
    queryFn: noticeId ? ({signal}) => fetchNotice(noticeId, signal) : skipToken,
    gcTime: 0,
    meta: {persist: false},
  });
}

export function useCreateNotice(
  groupId: string,
): ApiMutation<Notice, NoticeInput> {
  return useApiMutation({
    mutationFn: (input: NoticeInput) => createNotice(groupId, input),
    invalidates,
  });
}

export function useUpdateNotice(): ApiMutation<
  Notice,
  NoticeUpdate & {id: string}
> {
  return useApiMutation({mutationFn: updateNotice, invalidates});
}

export function useDeleteNotice(): ApiMutation<void, string> {
  return useApiMutation({mutationFn: deleteNotice, invalidates});
}
