import type { SitePlan } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ObjectRow } from '../../../components';

interface SourcesCardProps {
  plan: SitePlan;
  /** The selected objects that cannot be part of a felling site. */
  skippedCount: number;
}

/** Says where the outline comes from, and what it leaves out. */
export function SourcesCard({
  plan: { sources, areas },
  skippedCount,
}: SourcesCardProps): ReactElement {
  const { t } = useTranslation('fellingSites');
  const router = useRouter();
  const hasAddedArea = areas.some(
    (area) => !sources.some(({ id }) => id === area.id),
  );

  return (
    <>
      {hasAddedArea && <Notice tone="info" message={t('create.pointSource')} />}
      <Card variant="list" label={t('create.sources')}>
        {areas.map((area) => (
          <ObjectRow
            key={area.id}
            object={area}
            onPress={() => router.push(`/objects/${area.id}`)}
          />
        ))}
      </Card>
      {skippedCount > 0 && (
        <Notice
          tone="info"
          message={t('create.skipped', { count: skippedCount })}
        />
      )}
    </>
  );
}
