import type { ReactElement } from 'react';
import { useVisibleSnapshot } from '../hooks/useVisibleSnapshot';
import { GuidanceBarView } from './GuidanceBar.view';

/** Leads back to guidance. Renders nothing without a trip in progress. */
export function GuidanceBar({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const snapshot = useVisibleSnapshot();

  return snapshot && !snapshot.status.isEnded ? (
    <GuidanceBarView snapshot={snapshot} onPress={onPress} />
  ) : null;
}
