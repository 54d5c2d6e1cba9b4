import type { ReactElement } from 'react';
import {
  DeletionNotice,
  useSessionSync,
  useSettingsSync,
} from '../features/account';
import { useAlertNotifications } from '../features/alerts';
import { useGuidanceReset } from '../features/guidance';
import { usePlannerResets, useReminderSync } from '../features/planner';
import { useScheduleSync } from '../features/stops';
import { useAutomaticWalletSync, useSigningTable } from '../features/tickets';
import { useDeepLinks } from './useDeepLinks';

/** Runs the effects that outlive any screen. As a component, it re-renders without the navigator. */
export function FeatureEffects({
  shouldOpenInitialUrl,
}: {
  shouldOpenInitialUrl: boolean;
}): ReactElement {
  useDeepLinks(shouldOpenInitialUrl);
  usePlannerResets();
  useGuidanceReset();
  useReminderSync();
  useAutomaticWalletSync();
  useSigningTable();
  useScheduleSync();
  useSessionSync();
  useSettingsSync();
  useAlertNotifications();

  return <DeletionNotice />;
}
