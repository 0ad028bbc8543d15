import { CONTRACT_WORDING, type StumpageContent } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { useFormat } from '../../../locales';
import { getObjectIcon, useTheme } from '../../../theme';

interface ParentObjectsCardProps {
  contract: StumpageContent;
  hasLinks: boolean;
}

export function ParentObjectsCard({
  contract: { subject, parentObjects },
  hasLinks,
}: ParentObjectsCardProps): ReactElement {
  const { t } = useTranslation('terms');
  const format = useFormat();
  const router = useRouter();
  const { objectIconColors } = useTheme();

  return (
    <Card
      variant="list"
      label={CONTRACT_WORDING[format.language].parentObjects}
    >
      <ListRow
        icon="business-outline"
        title={subject.regionName}
        subtitle={`${subject.companyName} · ${subject.operationName}`}
      />
      {parentObjects.map(({ id, type, name, overlapHa }) => (
        <ListRow
          key={id}
          icon={getObjectIcon(type)}
          iconTint={objectIconColors[type]}
          title={name}
          subtitle={t(`objectType.${type}`)}
          value={format.hectares(overlapHa)}
          onPress={hasLinks ? () => router.push(`/objects/${id}`) : undefined}
        />
      ))}
    </Card>
  );
}
