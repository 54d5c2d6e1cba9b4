import { useState, type ReactElement } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import type { PermissionName } from '../../../services';
import { updateSettings } from '../../../store/settings';
import { OnboardingView } from './OnboardingScreen.view';

export function OnboardingScreen(): ReactElement {
  const [permissionName, setPermissionName] =
    useState<PermissionName>('location');
  const permission = usePermission(permissionName);

  function finishStep(): void {
    if (permissionName === 'location') {
      setPermissionName('notifications');
    } else {
      updateSettings({ hasCompletedOnboarding: true });
    }
  }

  const permissionRequest = useSingleFlight(async () => {
    // Requesting a blocked permission would leave the app for the system settings.
    if (permission.status !== 'blocked') {
      await permission.request();
    }
    finishStep();
  });

  return (
    <OnboardingView
      permissionName={permissionName}
      isRequesting={permissionRequest.isRunning}
      onAllow={permissionRequest.runTask}
      onSkip={finishStep}
    />
  );
}
