import {
  createGeolocationFile,
  isActiveObject,
  isAreaGeometry,
  type AreaGeometry,
  type GeoObjectOf,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform';
import { usePermissions, useWorkspace } from '../../store';
import { Card } from '../Card';
import { useRunAction } from '../hooks/useRunAction';
import { ListRow } from '../ListRow';
import { EudrReferenceSheet } from './EudrReferenceSheet';

export function EudrCard({
  site,
}: {
  site: GeoObjectOf<'fellingSite'>;
}): ReactElement {
  const { t } = useTranslation('fellingSites');
  const { shareSheet } = useServices();
  const { company } = useWorkspace();
  const { can } = usePermissions();
  const runAction = useRunAction();
  const [isEditing, setIsEditing] = useState(false);
  const { name, geometry } = site;
  const canEdit = isActiveObject(site) && can('fellingSite', 'u');

  async function exportFile(area: AreaGeometry): Promise<void> {
    const text = createGeolocationFile({
      producerName: company?.name ?? '',
      name,
      geometry: area,
    });
    await shareSheet.shareFile({
      name: `EUDR ${name}.geojson`,
      mimeType: 'application/geo+json',
      bytes: new TextEncoder().encode(text),
    });
  }

  return (
    <>
      <Card variant="list" label={t('eudr.title')}>
        {isAreaGeometry(geometry) && (
          <ListRow
            icon="share-outline"
            title={t('eudr.export')}
            subtitle={t('eudr.exportHint')}
            onPress={() => runAction(() => exportFile(geometry))}
          />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('eudr.reference')}
          subtitle={site.attrs.eudrReference || t('eudr.noReference')}
          hasChevron={canEdit}
          onPress={canEdit ? () => setIsEditing(true) : undefined}
        />
      </Card>
      {isEditing && (
        <EudrReferenceSheet site={site} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
