import { useEffect, useEffectEvent } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import type { PermissionName } from '../../../services';

/** The system prompts appear unasked once per launch. After that, a notice offers them. */
const promptedNames = new Set<PermissionName>();

interface GuidancePermissions {
  deniedPermissions: PermissionName[];
  requestPermission: (name: PermissionName) => void;
}

const PERMISSION_NAMES: PermissionName[] = ['location', 'notifications'];

export function useGuidancePermissions(): GuidancePermissions {
  const permissions = {
    location: usePermission('location'),
    notifications: usePermission('notifications'),
  };
  const isLoaded = PERMISSION_NAMES.every(name => permissions[name].status);

  const promptInTurn = useEffectEvent(async () => {
    for (const name of PERMISSION_NAMES) {
      if (
        permissions[name].status === 'requestable' &&
        !promptedNames.has(name)
      ) {
        promptedNames.add(name);
        await permissions[name].request();
      }
    }
  });

  useEffect(() => {
    if (isLoaded) {
      promptInTurn();
    }
  }, [isLoaded]);

  return {
    deniedPermissions: PERMISSION_NAMES.filter(
      name => isLoaded && permissions[name].status !== 'granted',
    ),
    requestPermission: name => permissions[name].request(),
  };
}
