import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  ListRow,
  Screen,
  useRoleName,
} from '../../../components';
import { useWorkspace } from '../../../store';
import { useTheme } from '../../../theme';
import { NameSheet } from '../components/NameSheet';
import { PreferencesCard } from '../components/PreferencesCard';
import { useLeaveCompany } from '../hooks/useLeaveCompany';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const router = useRouter();
  const getRoleName = useRoleName();
  const requestLeave = useLeaveCompany();
  const { company, member, role } = useWorkspace();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  if (!company || !member || !role) return null;

  return (
    <Screen title={t('title')}>
      <Card variant="list">
        <ListRow
          leading={<Avatar name={member.name} size={40} />}
          title={member.name}
          subtitle={member.email ?? undefined}
          hasChevron
          onPress={() => setIsNameSheetOpen(true)}
        />
        <ListRow
          icon="key-outline"
          title={t('password.title')}
          hasChevron
          onPress={() => router.push('/settings/account/password')}
        />
      </Card>
      <PreferencesCard />
      <Card variant="list" label={company.name}>
        <ListRow
          icon="shield-checkmark-outline"
          title={getRoleName(role)}
          subtitle={t('roleHint')}
          hasChevron
          onPress={() => router.push(`/settings/roles/${role.id}`)}
        />
        <ListRow
          icon="exit-outline"
          title={t('leave.action')}
          onPress={requestLeave}
        />
      </Card>
      <Card variant="list">
        <ListRow
          icon="trash-outline"
          iconTint={colors.danger}
          title={t('deletion.title')}
          titleColor="danger"
          hasChevron
          onPress={() => router.push('/settings/account/delete')}
        />
      </Card>
      {isNameSheetOpen && (
        <NameSheet
          name={member.name}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
