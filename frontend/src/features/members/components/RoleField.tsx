import type { Role } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, OptionList, useRoleName } from '../../../components';
import { useDescribeRole } from '../hooks/useDescribeRole';

interface RoleFieldProps {
  roles: Role[];
  roleId: string;
  onChange: (roleId: string) => void;
}

export function RoleField({
  roles,
  roleId,
  onChange,
}: RoleFieldProps): ReactElement {
  const { t } = useTranslation('members');
  const getRoleName = useRoleName();
  const describeRole = useDescribeRole();

  return (
    <Field label={t('role.title')}>
      <OptionList
        options={roles.map((role) => ({
          value: role.id,
          label: getRoleName(role),
          description: describeRole(role),
        }))}
        selectedValues={[roleId]}
        onSelect={onChange}
      />
    </Field>
  );
}
