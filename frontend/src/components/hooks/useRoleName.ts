import { getRoleName, type Role } from '@standbook/domain';
import { useFormat } from '../../locales';

export function useRoleName(): (
  role: Pick<Role, 'name' | 'builtinKey'>,
) => string {
  const { language } = useFormat();
  return (role) => getRoleName(role, language);
}
