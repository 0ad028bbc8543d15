import type { Company } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet, Text } from '../../../../components';
import { useWorkspace } from '../../../../store';
import type { WorkspaceSheetProps } from './sheetProps';
import { WorkspaceOption } from './WorkspaceOption';

export function CompanySheet({
  company,
  onClose,
  onSelect,
}: WorkspaceSheetProps & { company: Company }): ReactElement {
  const { t } = useTranslation(['menu', 'auth']);
  const router = useRouter();
  const { organisation } = useWorkspace();

  function openJoinScreen(): void {
    onClose();
    router.push('/join');
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('company.switch')}
      footer={
        <Button
          variant="outline"
          icon="mail-open-outline"
          label={t('auth:join.link')}
          onPress={openJoinScreen}
        />
      }
    >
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
