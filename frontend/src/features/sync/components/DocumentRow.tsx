import type { DocumentContent, Entity } from '@standbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { ListRow, type IconName } from '../../../components';
import { getObjectIcon, useTheme } from '../../../theme';
import { useSyncTranslator } from '../hooks/useSyncTranslator';
import { getDocumentTitle, getKindLabel } from '../lib/describeDocument';

const ENTITY_ICONS: Partial<Record<Entity, IconName>> = {
  company: 'business-outline',
  operation: 'mci:home-variant-outline',
  region: 'map-outline',
  role: 'key-outline',
  member: 'person-outline',
  wmsLayer: 'layers-outline',
  workflow: 'checkbox-outline',
  photo: 'image-outline',
};

interface DocumentRowProps {
  content: DocumentContent;
  /** Follows the document's kind on the second line. */
  details?: string[];
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DocumentRow({
  content,
  details = [],
  trailing,
  onPress,
}: DocumentRowProps): ReactElement {
  const t = useSyncTranslator();
  const { objectIconColors } = useTheme();
  const title = getDocumentTitle(content, t);
  const subtitle = [getKindLabel(content, t), ...details]
    .filter((part) => part !== title)
    .join(' · ');
  const tile =
    content.entity === 'geoObject'
      ? {
          icon: getObjectIcon(content.type),
          iconTint: objectIconColors[content.type],
        }
      : { icon: ENTITY_ICONS[content.entity] ?? 'document-text-outline' };

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={trailing}
      onPress={onPress}
      {...tile}
    />
  );
}
