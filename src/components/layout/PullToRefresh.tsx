import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useTheme } from '../../theme';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh: () => Promise<unknown>;
}

/**
 * A list's `refreshControl`, which spins until `onRefresh` settles and so never for a poll.
 * On Android the list passes itself as `children`, hence the forwarded props.
 */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const { runTask, isRunning } = useSingleFlight(onRefresh);

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRunning}
      onRefresh={runTask}
      tintColor={colors.foregroundMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
