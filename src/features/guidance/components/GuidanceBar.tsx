import type { ReactElement } from 'react';
import { useSnapshotStore } from '../store/guidanceStore';
import { GuidanceBarView } from './GuidanceBar.view';

/** Leads back to guidance. Renders nothing without a trip in progress. */
export function GuidanceBar({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const snapshot = useSnapshotStore(state => state.snapshot);

  return snapshot && !snapshot.status.isEnded ? (
    <GuidanceBarView snapshot={snapshot} onPress={onPress} />
  ) : null;
}
