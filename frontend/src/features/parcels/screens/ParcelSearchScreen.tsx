import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  SyncBanner,
} from '../../../components';
import { usePermissions } from '../../../store';
import { useTheme } from '../../../theme';
import { MissingRegionsNotice } from '../components/MissingRegionsNotice';
import { SearchFields } from '../components/SearchFields';
import { SearchResult } from '../components/SearchResult';
import { useParcelIndex } from '../hooks/useParcelIndex';
import { useParcelSearch } from '../hooks/useParcelSearch';

export function ParcelSearchScreen(): ReactElement {
  const { t } = useTranslation(['parcels', 'common']);
  const router = useRouter();
  const { objectIconColors } = useTheme();
  const canRead = usePermissions().can('parcel', 'r');
  const { parcels, missingRegions, isError, refetch } = useParcelIndex();
  const search = useParcelSearch();
  const canSearch = canRead && Boolean(parcels?.length);
  const stateProps = {
    icon: 'mci:vector-polygon',
    iconTint: objectIconColors.parcel,
  } as const;

  function renderBody(): ReactElement {
    if (!canRead) return <DeniedState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!parcels) return <LoadingState />;
    if (parcels.length === 0) {
      return (
        <EmptyState
          {...stateProps}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
          action={{
            label: t('search.openMap'),
            icon: 'map-outline',
            onPress: () => router.navigate('/'),
          }}
        />
      );
    }
    return (
      <>
        <SearchFields parcels={parcels} search={search} />
        {search.query ? (
          <SearchResult
            parcels={parcels}
            query={search.query}
            onRefine={search.refineQuery}
          />
        ) : (
          <EmptyState
            {...stateProps}
            title={t('search.hintTitle')}
            message={t('search.hintMessage')}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('search.title')}
      subtitle={<SyncBanner />}
      leading="menu"
      footer={
        canSearch && (
          <Button
            icon="search-outline"
            label={t('common:search')}
            onPress={search.submit}
          />
        )
      }
    >
      {renderBody()}
      {canRead && <MissingRegionsNotice regions={missingRegions} />}
    </Screen>
  );
}
