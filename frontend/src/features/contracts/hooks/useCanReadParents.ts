import { CONTRACT_PARENT_TYPES, type Contract } from '@standbook/domain';
import { usePermissions } from '../../../store';

/** False if the device lacks some of the object types that a contract of `kind` lists as parents. */
export function useCanReadParents(kind: Contract['kind']): boolean {
  const { can } = usePermissions();
  return (
    kind === 'usage' || CONTRACT_PARENT_TYPES.every((type) => can(type, 'r'))
  );
}
