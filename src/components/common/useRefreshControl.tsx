import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useColors} from '../../theme';

/** The indicator follows the user's pull only, not background refetches or requests paused offline. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
