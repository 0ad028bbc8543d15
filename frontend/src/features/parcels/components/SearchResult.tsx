import { searchParcels, type ParcelQuery } from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, Notice } from '../../../components';
import type { IdentifiedParcel } from '../../../database';
import { useTheme } from '../../../theme';
import { ParcelResultCard } from './ParcelResultCard';

interface SearchResultProps {
  parcels: IdentifiedParcel[];
  query: ParcelQuery;
  onRefine: (query: ParcelQuery) => void;
}

export function SearchResult({
  parcels,
  query,
  onRefine,
}: SearchResultProps): ReactElement {
  const { t } = useTranslation('parcels');
  const { objectIconColors } = useTheme();
  const result = useMemo(() => searchParcels(parcels, query), [parcels, query]);

  switch (result.kind) {
    case 'notFound':
      return (
        <EmptyState
          icon="search-outline"
          title={t('search.notFoundTitle')}
          message={t('search.notFoundMessage')}
        />
      );
    case 'found':
      return (
        <>
          {result.parcels.length > 1 && (
            <Notice
              tone="warning"
              message={t('search.duplicates', { count: result.parcels.length })}
            />
          )}
          {result.parcels.map(({ id }) => (
            <ParcelResultCard key={id} parcelId={id} />
          ))}
        </>
      );
    case 'ambiguous':
      return (
        <Card variant="list" label={t(`search.${result.field}.question`)}>
          {result.values.map((value) => (
            <ListRow
              key={value}
              icon="mci:vector-polygon"
              iconTint={objectIconColors.parcel}
              title={t(`search.${result.field}.${value ? 'option' : 'none'}`, {
                value,
              })}
              subtitle={`${query.district} ${query.number}`}
              hasChevron
              onPress={() => {
                onRefine({ ...query, [result.field]: value });
              }}
            />
          ))}
        </Card>
      );
  }
}
