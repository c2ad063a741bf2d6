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
  groupId: string | null;
  setActiveGroupId: (groupId: string) => void;
}

interface ActiveGroup extends Pick<
  ActiveGroupContextValue,
  'setActiveGroupId'
> {
  /** The group of the last selected tab, or the first group. */
  activeGroup: Group | undefined;
}

const ActiveGroupContext = createContext<ActiveGroupContextValue | null>(null);

export function ActiveGroupProvider({
  initialGroupId,
  children,
}: PropsWithChildren<{initialGroupId: string | null}>): ReactElement {
  const [groupId, setGroupId] = useState(initialGroupId);
  const setActiveGroupId = useCallback((nextGroupId: string) => {
    setGroupId(nextGroupId);
    void writeStoredValue(ACTIVE_GROUP_KEY, nextGroupId);
  }, []);
  const value = useMemo(
    () => ({groupId, setActiveGroupId}),
    [groupId, setActiveGroupId],
  );

  return <ActiveGroupContext value={value}>{children}</ActiveGroupContext>;
}

export function useActiveGroup(): ActiveGroup {
  const {groupId, setActiveGroupId} = useRequiredContext(
    ActiveGroupContext,
    'ActiveGroupProvider',
  );
  const {data: groups} = useGroups();
  return {
    activeGroup: groups?.find(group => group.id === groupId) ?? groups?.[0],
    setActiveGroupId,
  };
}
