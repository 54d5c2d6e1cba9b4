import { useSettingsSync } from '../features/account';
import { useAlertNotifications } from '../features/alerts';
import { usePlannerResets } from '../features/planner';
import { useAutomaticWalletSync } from '../features/tickets';
import { useDeepLinks } from './useDeepLinks';

/** Runs the effects that outlive any screen. As a component, it re-renders without the navigator. */
export function FeatureEffects({
  shouldOpenInitialUrl,
}: {
  shouldOpenInitialUrl: boolean;
}): null {
  useDeepLinks(shouldOpenInitialUrl);
  usePlannerResets();
  useAutomaticWalletSync();
  useSettingsSync();
  useAlertNotifications();

  return null;
}
