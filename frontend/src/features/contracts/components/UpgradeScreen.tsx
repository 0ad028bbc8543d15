import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  ListRow,
  Screen,
  Text,
  RequestProButton,
} from '../../../components';
import { useWorkspace } from '../../../store';

const BENEFITS = [
  { key: 'prefill', icon: 'document-text-outline' },
  { key: 'device', icon: 'mci:draw' },
  { key: 'email', icon: 'mail-outline' },
] as const;

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation('contracts');
  const { company } = useWorkspace();

  return (
    <Screen
      title={t('upgrade.screenTitle')}
      subtitle={company?.name}
      footer={company && <RequestProButton companyId={company.id} />}
    >
      <Card
        variant="brand"
        label={t('upgrade.label')}
        accessory={<Badge label="Pro" tone="success" />}
      >
        <Text variant="title" color="onBrand" role="heading">
          {t('upgrade.title')}
        </Text>
        <Text color="onBrandMuted">{t('upgrade.message')}</Text>
      </Card>
      <Card variant="list">
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`upgrade.${key}Title`)}
            subtitle={t(`upgrade.${key}Message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
