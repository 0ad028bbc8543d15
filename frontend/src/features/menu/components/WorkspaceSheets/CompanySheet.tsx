import type { Company } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, Text } from '../../../../components';
import { useWorkspace } from '../../../../store';
import type { WorkspaceSheetProps } from './sheetProps';
import { WorkspaceOption } from './WorkspaceOption';

export function CompanySheet({
  company,
  onClose,
  onSelect,
}: WorkspaceSheetProps & { company: Company }): ReactElement {
  const { t } = useTranslation('menu');
  const { organisation } = useWorkspace();

  return (
    <Sheet isOpen onClose={onClose} title={t('company.switch')}>
      <View>
        {organisation.companies.map(({ id, name }) => (
          <WorkspaceOption
            key={id}
            name={name}
            icon="business-outline"
            isCurrent={id === company.id}
            onPress={() =>
              id === company.id ? onClose() : onSelect({ companyId: id })
            }
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t('company.hint')}
      </Text>
    </Sheet>
  );
}
