import type {Group} from '@lendcrate/domain';
import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useGroups} from '../hooks/useGroups';
import {writeStoredValue} from '../services/storage';
import {useRequiredContext} from './useRequiredContext';

export const ACTIVE_GROUP_KEY = 'session.activeGroupId';

interface ActiveGroupContextValue {
  /** The group of the last selected tab, or the first group. */
  activeGroup: Group | undefined;
  setActiveGroupId: (groupId: string) => void;
}

const ActiveGroupContext = createContext<ActiveGroupContextValue | null>(null);

export function ActiveGroupProvider({
  initialGroupId,
  children,
}: PropsWithChildren<{initialGroupId: string | null}>): ReactElement {
  const {data: groups} = useGroups();
  const [groupId, setGroupId] = useState(initialGroupId);
  const activeGroup =
    groups?.find(group => group.id === groupId) ?? groups?.[0];

  const setActiveGroupId = useCallback((nextGroupId: string) => {
    setGroupId(nextGroupId);
    void writeStoredValue(ACTIVE_GROUP_KEY, nextGroupId);
  }, []);
  const value = useMemo(
    () => ({activeGroup, setActiveGroupId}),
    [activeGroup, setActiveGroupId],
  );

  return <ActiveGroupContext value={value}>{children}</ActiveGroupContext>;
}

export function useActiveGroup(): ActiveGroupContextValue {
  return useRequiredContext(ActiveGroupContext, 'ActiveGroupProvider');
}
