import { useIsFocused, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Notice } from '../../../components';
import { useFormat } from '../../../locales';
import { useApiClient } from '../../../store';
import { useImportScope } from '../hooks/useImportScope';
import { useServerQuery } from '../hooks/useServerQuery';
import { isWriting, STATUS_TONES } from '../lib/importStatus';

export function EarlierImports(): ReactElement | null {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const router = useRouter();
  const api = useApiClient();
  const scope = useImportScope();
  const isFocused = useIsFocused();
  const {
    data: imports = [],
    error,
    refetch,
  } = useServerQuery(
    `${scope.regionId} ${isFocused}`,
    (signal) => api.imports.list(scope, signal),
    (records) => isFocused && records.some(isWriting),
  );

  if (error !== undefined) {
    return (
      <Notice
        tone="neutral"
        message={t('earlier.failed')}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  if (imports.length === 0) return null;
  return (
    <Card label={t('earlier.title')} variant="list">
      {imports.map(({ id, fileName, createdAt, status }) => (
        <ListRow
          key={id}
          icon="document-outline"
          title={fileName}
          subtitle={format.dateTime(createdAt)}
          trailing={
            <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
          }
          onPress={() => router.push(`/imports/${id}`)}
        />
      ))}
    </Card>
  );
}
