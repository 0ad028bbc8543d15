import { isTaxNoticeMissing, type GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useNameList } from '../../../components';
import { usePermissions } from '../../../store';

export function TaxNoticeReminder({
  sources,
}: {
  sources: GeoObject[];
}): ReactElement | null {
  const { t } = useTranslation('fellingSites');
  const router = useRouter();
  const { can } = usePermissions();
  const listNames = useNameList();
  const calamities = sources.filter(isTaxNoticeMissing);
  const [firstCalamity] = calamities;
  if (!firstCalamity) return null;

  const editAction = {
    label: t('taxNotice.action'),
    onPress: () => router.push(`/objects/${firstCalamity.id}/edit`),
  };
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t('taxNotice.title')}
      message={t('taxNotice.message', {
        count: calamities.length,
        names: listNames(calamities.map(({ name }) => name)),
      })}
      action={can('calamity', 'u') ? editAction : undefined}
    />
  );
}
