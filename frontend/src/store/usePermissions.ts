import {
  hasPermission,
  isAdministrator,
  type PermissionAction,
  type PermissionSubject,
  type Role,
} from '@standbook/domain';
import { useMemo } from 'react';

import { useWorkspace } from './useWorkspace';

export interface Permissions {
  role: Role | undefined;
  isAdministrator: boolean;
  can: (subject: PermissionSubject, action: PermissionAction) => boolean;
}

/** Decides what a screen offers. Every commit is checked again regardless. */
export function usePermissions(): Permissions {
  const { role } = useWorkspace();

  return useMemo(
    () => ({
      role,
      isAdministrator: role !== undefined && isAdministrator(role),
      can: (subject, action) =>
        role !== undefined && hasPermission(role, subject, action),
    }),
    [role],
  );
}
