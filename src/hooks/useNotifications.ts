import type {Notification} from '@lendcrate/domain';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  fetchNotifications,
  fetchUnreadCount,
  markNotificationsRead,
} from '../services/notificationsApi';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

const unreadCountQueryKey = ['notifications', 'unreadCount'] as const;
const UNREAD_REFETCH_INTERVAL_MS = 30_000;

export function useUnreadCount(): number {
  const {data} = useQuery({
    queryKey: unreadCountQueryKey,
    queryFn: ({signal}) => fetchUnreadCount(signal),
    staleTime: 0,
    refetchInterval: UNREAD_REFETCH_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

/** Marks the loaded notifications as read on the server. They keep isRead false until the next fetch. */
export function useNotifications(): PagedQuery<Notification> {
  const query = usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: fetchNotifications,
    staleTime: 0,
  });
  const {mutate: markRead} = useApiMutation({
    mutationFn: markNotificationsRead,
    invalidates: [unreadCountQueryKey],
  });
  const newestUnreadId = query.rows.find(
    notification => !notification.isRead,
  )?.id;

  useEffect(() => {
    if (newestUnreadId) {
      markRead(newestUnreadId);
    }
  }, [newestUnreadId, markRead]);

  return query;
}
