import type { Company } from '@standbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '../../../components';
import { usePermissions, useWorkspace } from '../../../store';
import { useCompanyForm, type CompanyControl } from '../hooks/useCompanyForm';
import type { CompanyFormValues } from '../lib/companyForm';

type FieldName = keyof CompanyFormValues;

interface FieldProps {
  control: CompanyControl;
  name: FieldName;
  label: string;
  hint?: string;
  isDisabled: boolean;
}

interface CompanyFormProps {
  page: 'address' | 'payment' | 'terms';
  renderFields: (getFieldProps: (name: FieldName) => FieldProps) => ReactNode;
}

function LoadedCompanyForm({
  company,
  page,
  renderFields,
}: CompanyFormProps & { company: Company }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { isAdministrator } = usePermissions();
  const { control, isSaving, submit } = useCompanyForm(company);

  function getFieldProps(name: FieldName): FieldProps {
    return {
      control,
      name,
      label: t(`fields.${name}.label`),
      hint: isAdministrator ? t(`fields.${name}.hint`) : undefined,
      isDisabled: !isAdministrator,
    };
  }

  return (
    <Screen
      title={t(`links.${page}.title`)}
      subtitle={company.name}
      footer={
        isAdministrator && (
          <Button
            icon="checkmark"
            label={t('common:save')}
            isLoading={isSaving}
            onPress={submit}
          />
        )
      }
    >
      {!isAdministrator && (
        <Notice tone="neutral" icon="lock-closed" message={t('readOnly')} />
      )}
      <Text color="textMuted">{t(`introductions.${page}`)}</Text>
      {renderFields(getFieldProps)}
    </Screen>
  );
}

/** A page of company fields, which administrators edit and others read. */
export function CompanyForm(props: CompanyFormProps): ReactElement | null {
  const { company } = useWorkspace();

  return company ? (
    <LoadedCompanyForm key={company.id} company={company} {...props} />
  ) : null;
}
