import type { Contract } from '@standbook/domain';
import { useWorkspace } from '../../../store';

/** False for a stumpage contract outside Pro, which can only be read, exported and voided. */
export function useTierAccess(kind: Contract['kind']): boolean {
  const { company } = useWorkspace();
  return kind !== 'stumpage' || company?.tier === 'pro';
}
