import type {Notice, NoticeInput, NoticeUpdate, Page} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchNotices(
  groupId: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<Notice>> {
  return apiClient.get(`/groups/${groupId}/notices`, {
    params: {cursor},
    signal,
  });
}

export function fetchNotice(
  noticeId: string,
  signal?: AbortSignal,
): Promise<Notice> {
  return apiClient.get(`/notices/${noticeId}`, {signal});
}

export function createNotice(
  groupId: string,
  input: NoticeInput,
): Promise<Notice> {
  return apiClient.post(`/groups/${groupId}/notices`, input);
}

export function updateNotice({
  id,
  ...update
}: NoticeUpdate & {id: string}): Promise<Notice> {
  return apiClient.patch(`/notices/${id}`, update);
}

export function deleteNotice(noticeId: string): Promise<void> {
  return apiClient.delete(`/notices/${noticeId}`);
}
