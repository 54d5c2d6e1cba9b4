import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  useServices,
  type PermissionName,
  type PermissionStatus,
} from '../services';

interface Permission {
  /** Undefined until first read. Read again on every return to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or the system settings when the permission is blocked. */
  request: () => Promise<PermissionStatus>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();

  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.getStatus(name),
    staleTime: 0,
  });

  const request = useCallback(async (): Promise<PermissionStatus> => {
    if ((await permissions.getStatus(name)) === 'blocked') {
      await permissions.openSettings();
      return 'blocked';
    }

    const newStatus = await permissions.requestPermission(name);
    queryClient.setQueryData(['permission', name], newStatus);
    return newStatus;
  }, [name, permissions, queryClient]);

  return { status, request };
}
